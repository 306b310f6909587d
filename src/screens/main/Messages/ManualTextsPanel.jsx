const ManualTextsPanel = () => null;

export default ManualTextsPanel;

const BillingSummary = () => null;

export default BillingSummary;

export const UploadProvider = ({ children }) => children;

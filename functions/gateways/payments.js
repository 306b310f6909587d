export const createPaymentGateway = () => null;

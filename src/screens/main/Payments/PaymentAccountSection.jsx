const PaymentAccountSection = () => null;

export default PaymentAccountSection;

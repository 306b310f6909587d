const BookingActions = () => null;

export default BookingActions;

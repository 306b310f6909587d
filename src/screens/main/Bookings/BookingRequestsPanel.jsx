const BookingRequestsPanel = () => null;

export default BookingRequestsPanel;

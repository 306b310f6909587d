/** Maximum string lengths. firestore.rules enforces the same values. */
export const MAX_LENGTH = {
  name: 120,
  title: 120,
  phone: 40,
  email: 254,
  address: 300,
  town: 80,
  label: 40,
  source: 80,
  service: 60,
  need: 500,
  noteBody: 5000,
  description: 2000,
  serviceArea: 500,
  url: 500,
  fileName: 255,
  supportBody: 5000,
};

/** Maximum array lengths. firestore.rules enforces the same values. */
export const MAX_ITEMS = {
  contactDetails: 100,
  lines: 100,
  trades: 10,
  broadcastPhotos: 10,
};

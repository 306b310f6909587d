export const permissions = {
  async requestCamera() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },

  async openSettings() {
    // eslint-disable-next-line no-alert -- A page cannot open browser settings.
    window.alert("Change this permission in your browser's site settings.");
  },
};

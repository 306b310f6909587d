export const links = {
  async openUrl(url) {
    window.open(url, '_blank');
    return true;
  },
};

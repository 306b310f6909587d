/**
 * Opens the file chooser of an input with `inputProperties`. Resolves to the
 * chosen Files, or an empty array if the user cancels.
 */
export const chooseFiles = inputProperties =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const handleClose = () => {
      resolve([...input.files]);
      input.remove();
    };
    Object.assign(input, { type: 'file', hidden: true, ...inputProperties });
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

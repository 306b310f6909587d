import { HtmlValidate } from 'html-validate';

/** Returns html-validate's messages for `html` under the named rule `presets`. */
export const listHtmlErrors = async (html, presets = ['recommended']) => {
  const validator = new HtmlValidate({
    extends: presets.map(name => `html-validate:${name}`),
  });
  const { results } = await validator.validateString(html);
  return results.flatMap(({ messages }) =>
    messages.map(({ message }) => message),
  );
};

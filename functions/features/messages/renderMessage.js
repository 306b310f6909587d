import { Eta } from 'eta';

const eta = new Eta();

const emailTemplate = eta.compile(`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title><%= it.subject %></title></head>
<body style="margin:0;padding:24px 12px;background:#f4f6f9;color:#191717;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border-radius:12px;background:#fff;overflow-wrap:anywhere">
<p style="margin:0 0 16px;color:#336699;font-size:20px;font-weight:700"><%= it.senderName %></p>
<% for (const paragraph of it.paragraphs) { %>
<p style="margin:0 0 16px;white-space:pre-line"><%= paragraph %></p>
<% } %>
<% if (it.action) { %>
<a href="<%= it.action.url %>" style="display:inline-block;padding:12px 20px;border-radius:8px;background:#336699;color:#fff;font-weight:600;text-decoration:none"><%= it.action.label %></a>
<% } %>
</div>
</body>
</html>`);

export const renderEmail = (content, senderName) => {
  const { subject, paragraphs, action } = content;
  const actionLines = action ? [`${action.label}: ${action.url}`] : [];
  return {
    subject,
    text: [...paragraphs, ...actionLines, senderName].join('\n\n'),
    html: eta.render(emailTemplate, { ...content, senderName }),
  };
};

export const renderSms = ({ smsText, action }) =>
  action ? `${smsText} ${action.url}` : smsText;

{#- Mail clients drop style sheets and flexbox, hence the tables and inline styles. -#}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #F3F4F1; color: #15201F;
             font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0"
         style="width: 100%; max-width: 480px; table-layout: fixed">
    <tr>
      <td style="padding: 20px 28px; border-radius: 16px 16px 0 0; background: #12302F; color: #FFFFFF;
                 font-size: 24px; font-style: italic; font-weight: 800; letter-spacing: 1px">
        <span aria-hidden="true" style="color: #FFB81F">//</span> PITCART
      </td>
    </tr>
    <tr>
      <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #FFFFFF; overflow-wrap: break-word">
        <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px">{{ content.heading }}</h1>
        <p style="margin: 0 0 24px">{{ content.introduction }}</p>
        {%- if let Some(link) = content.link %}
        <a href="{{ link.url }}"
           style="display: block; margin: 0 0 16px; padding: 14px; border-radius: 14px; background: #FFB81F;
                  color: #1A1400; font-weight: 600; text-align: center; text-decoration: none">{{ link.label }}</a>
        {%- endif %}
        {%- if let Some(code) = content.code %}
        <p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #F3F4F1;
                  font: 700 28px/32px ui-monospace, Menlo, Consolas, monospace; letter-spacing: 4px;
                  text-align: center">{{ code }}</p>
        {%- endif %}
        <p style="margin: 24px 0 0; color: #566361; font-size: 14px; line-height: 20px">{{ content.footnote }}</p>
      </td>
    </tr>
  </table>
</body>
</html>

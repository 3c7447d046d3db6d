<!doctype html>
{# Mail clients need tables and inline styles. Those that support it get the dark theme. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ mail.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0b110d !important; }
        .header { background: #0e3527 !important; color: #a7f3d0 !important; }
        .card { background: #16211b !important; color: #f3f7f4 !important; }
        .code { background: #202e26 !important; }
        .button { background: #34d399 !important; color: #06231a !important; }
        .secondary { color: #9cada3 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #f6f9f6">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word;
        font-family: Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td class="header"
          style="padding: 28px 28px 24px; border-radius: 28px 28px 0 0; background: #d7f5e6; color: #065f46">
          <table role="presentation" cellpadding="0" cellspacing="0">
            <tr>
              <td width="36" height="36" align="center" style="border-radius: 10px; background: #047857">
                <div style="width: 14px; height: 8px; border-radius: 8px 8px 0 0; background: #fbbf24"></div>
                <div style="width: 22px; height: 9px; border-radius: 2px 2px 5px 5px; background: #ffffff"></div>
              </td>
              <td style="padding-left: 10px; font-size: 18px; font-weight: 800">Sunup</td>
            </tr>
          </table>
          <h1 style="margin: 24px 0 0; font-size: 26px; line-height: 32px; font-weight: 800">{{ mail.heading }}</h1>
        </td>
      </tr>
      <tr>
        <td class="card"
          style="padding: 8px 28px 28px; border-radius: 0 0 28px 28px; background: #ffffff; color: #101b16">
          {% for paragraph in mail.paragraphs %}
          <p style="margin: 16px 0 0; font-size: 16px; line-height: 23px">{{ paragraph }}</p>
          {% endfor %}
          {% if mail.code %}
          <p class="code"
            style="margin: 24px 0 0; padding: 20px 0 20px 8px; border-radius: 20px; background: #edf2ee;
              font-size: 36px; line-height: 40px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ mail.code }}</p>
          {% endif %}
          {% if mail.button %}
          <a class="button" href="{{ mail.button.url }}"
            style="display: block; margin-top: 24px; padding: 15px 24px; border-radius: 26px; background: #047857;
              color: #ffffff; font-size: 16px; line-height: 22px; font-weight: 700; text-align: center;
              text-decoration: none">{{ mail.button.label }}</a>
          <p class="secondary"
            style="margin: 16px 0 0; color: #5a6a62; font-size: 13px; line-height: 18px; text-align: center">{{ mail.button.url }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td class="secondary"
          style="padding: 20px 28px; color: #5a6a62; font-size: 13px; line-height: 19px; text-align: center">{{ mail.footer }}</td>
      </tr>
    </table>
  </body>
</html>

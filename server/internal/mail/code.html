<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Layby code</title>
    <style>
      /* Some mail clients drop this element, so the light theme is inline. */
      @media (prefers-color-scheme: dark) {
        .page { background: #0b0d12 !important; }
        .card { background: #171a23 !important; border-color: #2a2f3e !important; }
        .primary { color: #f4f6fb !important; }
        .secondary { color: #a9b0c3 !important; }
        .accent { color: #a3b6ff !important; }
        .code { background: #1d2650 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 20px; background: #f6f7fb">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font-family: Inter, system-ui, Helvetica, Arial, sans-serif">
      <tr>
        <td class="primary" style="padding: 0 4px 16px; color: #14161d; font-size: 22px; font-weight: 800; letter-spacing: -0.5px">Layby</td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 24px; border: 1px solid #e4e7f0; border-radius: 24px; background: #ffffff">
          <h1 class="primary" style="margin: 0; color: #14161d; font-size: 32px; font-weight: 800; line-height: 37px; letter-spacing: -0.9px">
            Here’s your <span class="accent" style="color: #2f52d6">code</span>
          </h1>
          <p class="secondary" style="margin: 12px 0 20px; color: #585f72; font-size: 15px; line-height: 22px">
            Enter it where you asked for it. It works once, for {{.LifetimeMinutes}} minutes.
          </p>
          <p class="code primary" style="margin: 0; padding: 20px 0 20px 8px; border-radius: 18px; background: #e8edff; color: #14161d; font-size: 36px; font-weight: 800; letter-spacing: 8px; text-align: center">{{.Code}}</p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 16px 4px 0; color: #585f72; font-size: 13px; line-height: 18px">
          If you didn’t ask for a code, you can ignore this e-mail. Keep the code to yourself: Layby will never contact you to ask for it.
        </td>
      </tr>
    </table>
  </body>
</html>

<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{.Text.Heading}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0b0f18 !important; }
        .card { background: #151b28 !important; border-color: #252d3e !important; }
        .text { color: #f5f7ff !important; }
        .muted { color: #a9b1c2 !important; }
        .brand { color: #4db8ff !important; }
        .code { background: #10304b !important; color: #4db8ff !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f6f8fb">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; text-align: left; word-break: keep-all; font-family: Pretendard, -apple-system, 'Apple SD Gothic Neo', 'Malgun Gothic', Roboto, Arial, sans-serif">
            <tr>
              <td class="brand" style="padding: 0 4px 16px; font-size: 22px; line-height: 28px; font-weight: 700; color: #006bc2">{{.Text.Brand}}</td>
            </tr>
            <tr>
              <td class="card" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e4e8ef; border-radius: 20px">
                <h1 class="text" style="margin: 0 0 8px; font-size: 22px; line-height: 28px; color: #0b1220">{{.Text.Heading}}</h1>
                <p class="muted" style="margin: 0 0 20px; font-size: 16px; line-height: 24px; color: #5b6475">{{.Text.Instruction}}</p>
                <p class="code" style="margin: 0 0 20px; padding: 18px 0 18px 8px; border-radius: 16px; background: #e5f3ff; color: #006bc2; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.Code}}</p>
                <p class="text" style="margin: 0 0 4px; font-size: 14px; line-height: 20px; font-weight: 600; color: #0b1220">{{.Expiry}}</p>
                <p class="muted" style="margin: 0; font-size: 14px; line-height: 20px; color: #5b6475">{{.Text.Warning}}</p>
              </td>
            </tr>
            <tr>
              <td class="muted" style="padding: 16px 4px 0; font-size: 13px; line-height: 18px; color: #5b6475">{{.Text.Footer}}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>

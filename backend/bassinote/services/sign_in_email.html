<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$subject</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f1edff">
    <table
      role="presentation"
      align="center"
      width="100%"
      style="max-width: 440px; font-family: system-ui, Arial, sans-serif; text-align: center"
    >
      <tr>
        <td style="padding-bottom: 20px; color: #6d28d9; font-size: 24px; font-weight: 800">
          Bassinote
        </td>
      </tr>
      <tr>
        <td style="padding: 32px 24px; border-radius: 22px; background: #ffffff; color: #0f172a">
          <h1 style="margin: 0 0 20px; font-size: 20px">$title</h1>
          <p style="margin: 0 0 20px; padding: 16px 0; border-radius: 14px; background: #f1edff">
            <strong style="color: #6d28d9; font-size: 34px; letter-spacing: 8px">$code</strong>
          </p>
          <p style="margin: 0 0 12px; font-size: 15px; line-height: 22px">$instruction</p>
          <p style="margin: 0; color: #55647a; font-size: 13px; line-height: 19px">$reassurance</p>
        </td>
      </tr>
      <tr>
        <td style="padding-top: 20px; color: #55647a; font-size: 13px">$tagline</td>
      </tr>
    </table>
  </body>
</html>

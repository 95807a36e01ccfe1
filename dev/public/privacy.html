<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plait privacy policy</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#faf9fc, #0a0124);
        color: light-dark(#1d035f, #faf7fd);
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 38rem;
        margin: auto;
        padding: 0.75rem;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.125rem;
        color: light-dark(#6537c0, #c4a8f5);
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy policy</h1>
      <p>
        This page describes what the Plait software does with your data. A released app links to its
        operator’s own policy instead.
      </p>
      <h2>What Plait keeps</h2>
      <p>
        Your email address and name, your tickets, bills, balance, service cards and coupons, and a
        notification token for each phone. Your phone number, hair profile and voice recordings are
        optional. Your payment password is stored only as a hash. The IP address that asks for a
        sign-in code is kept for about a day. Your location sorts salons by distance and is not
        saved to your account.
      </p>
      <h2>What salons see</h2>
      <p>
        Once you join a salon’s queue or show it your member code, it sees your name, the last 4
        digits of your phone number and your history there, and can keep a note about you. It never
        sees your balance. It sees your hair profile while you are in its queue and after a visit,
        until you stop sharing. A stylist’s visit note is yours to read or delete, and another salon
        sees it only if you share it.
      </p>
      <h2>Other companies</h2>
      <p>
        Expo, Apple and Google deliver notifications. Yandex draws the map. Firebase Crashlytics
        receives crash reports with your account number and no payment details.
      </p>
      <h2>Deleting your account</h2>
      <p>
        Open Me, then Delete account. Your personal details are erased at once, and bills and
        payments stay without your name. If your balance is being refunded, your email address is
        kept until it is paid.
      </p>
    </main>
  </body>
</html>

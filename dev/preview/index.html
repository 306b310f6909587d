<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Curbcard</title>
    <link rel="icon" href="/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Outfit-Regular;
        src: url(/assets/fonts/Outfit-Regular.ttf);
      }
      @font-face {
        font-family: Outfit-Medium;
        src: url(/assets/fonts/Outfit-Medium.ttf);
      }
      @font-face {
        font-family: Outfit-SemiBold;
        src: url(/assets/fonts/Outfit-SemiBold.ttf);
      }
      @font-face {
        font-family: Outfit-Bold;
        src: url(/assets/fonts/Outfit-Bold.ttf);
      }
      html {
        display: grid;
        place-items: center;
        height: 100%;
        background: #dde3ea;
      }
      /* The transform makes body the containing block of fixed-position modals. */
      body {
        width: 100vw;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* As on a phone, a covered screen is not laid out or painted and cannot take focus. */
      [aria-hidden='true']:has(button) {
        content-visibility: hidden;
      }
      /* Inheriting `none` from the navigator would restyle every element of that screen. */
      [aria-hidden='true']:has(button) > * {
        pointer-events: auto;
      }
      @media (min-width: 600px) {
        body {
          width: 390px;
          height: min(844px, 96dvh);
          border-radius: 24px;
          box-shadow: 0 8px 40px #0003;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/app.js"></script>
    <script>
      navigator.serviceWorker?.register('/serviceWorker.js');
    </script>
  </body>
</html>

<!doctype html>
<!-- The body has no closing tag, because Expo CLI inserts the phone entry point before one. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Understudy</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone, text in a row can shrink below the width of its longest word. */
      [dir='auto'] {
        min-width: 0;
      }
      /* As on a phone, a field draws its own focus state and grows with its text. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a hidden screen keeps its layout, which FlashList needs to virtualize. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #root:has(> iframe) {
        background: #262320;
      }
      #root > iframe {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin: auto;
        border: 0;
        border-radius: 24px;
        box-shadow: 0 0 0 8px #000;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A wide window shows this page in an iframe, where the app measures a phone-sized window.
      if (window.innerWidth > 600) {
        const frame = document.createElement('iframe');
        frame.title = 'Understudy';
        frame.src = window.location.href;
        document.getElementById('root').append(frame);
      } else {
        const script = document.createElement('script');
        script.src = '/dev/index.bundle?platform=web&dev=true';
        document.body.append(script);
      }
    </script>

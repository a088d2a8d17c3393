<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#030305" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A drag on the waveform must never become pull-to-refresh or swipe-to-go-back. */
        overscroll-behavior: none;
        background: #030305;
        -webkit-tap-highlight-color: transparent;
        -webkit-touch-callout: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        /* The box around a field shows its focus. Its label and error scroll into view with it. */
        outline: none;
        scroll-margin-block: 32px 64px;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #b388ff;
        outline-offset: -2px;
      }
      :where(:focus-visible) {
        border-radius: 14px;
      }
    </style>
  </head>
  <body>
    <noscript>Local DJ needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

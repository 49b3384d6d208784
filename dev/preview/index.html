<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Farewing preview</title>
    <style>
      @font-face {
        font-family: FarewingSans-Regular;
        src: url(/assets/assets/fonts/FarewingSans-Regular.otf);
      }
      @font-face {
        font-family: FarewingSans-Medium;
        src: url(/assets/assets/fonts/FarewingSans-Medium.otf);
      }
      @font-face {
        font-family: FarewingSans-SemiBold;
        src: url(/assets/assets/fonts/FarewingSans-SemiBold.otf);
      }
      @font-face {
        font-family: FarewingSans-Bold;
        src: url(/assets/assets/fonts/FarewingSans-Bold.otf);
      }
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        background: light-dark(#d9dce3, #000);
        font-family: FarewingSans-Regular;
        text-rendering: geometricPrecision;
      }
      button {
        text-rendering: inherit;
        text-align: inherit;
      }
      #root {
        display: flex;
        max-width: 430px;
        height: 100dvh;
        margin: 0 auto;
        overflow: clip;
      }
      #story-list {
        flex: 1;
        overflow: auto;
        line-height: 2;
      }
      /* A covered screen keeps its size on a phone; at zero height FlashList would mount every row. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone applies a switch's thumbColor in both states; react-native-web turns the thumb teal when on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"><p style="margin: auto">Building the preview…</p></div>
    <script defer src="/dev/preview/%ENTRY%.bundle?platform=web&dev=true"></script>
  </body>
</html>

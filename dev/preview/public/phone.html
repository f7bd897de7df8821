<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Kinlatch</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="fonts.css" />
  <style>
    * {
      scrollbar-width: none;
    }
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
    input,
    textarea {
      outline: none;
    }
    /* On a phone, text in a row shrinks only if its style says so. */
    :where([dir='auto']) {
      flex-shrink: 0;
      max-width: 100%;
    }
    /* react-native-web ignores thumbColor while a switch is on, and draws it smaller than a phone does. */
    div:has(> input[role='switch']) {
      width: 50px !important;
      height: 30px !important;
    }
    div:has(> input[role='switch']) > :first-child {
      height: 100%;
      border-radius: 15px !important;
    }
    div:has(> input[role='switch']) > :nth-child(2) {
      top: 2px;
      left: 2px !important;
      width: 26px !important;
      height: 26px !important;
      margin: 0 !important;
      background: #fff !important;
    }
    div:has(> input[role='switch']:checked) > :nth-child(2) {
      left: 22px !important;
    }
    /* On a phone a covered screen keeps its layout. Without one, its list would mount every row. */
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
      content-visibility: hidden;
    }
  </style>
  <div id="root"></div>
  <script src="/dev/preview/index.bundle?platform=web&lazy=false"></script>
</html>

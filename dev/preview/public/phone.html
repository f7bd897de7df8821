<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Kinlatch</title>
  <link rel="icon" href="data:," />
  <style>
    @font-face {
      font-family: NotoSans-Regular;
      src: url(fonts/NotoSans-Regular.ttf);
    }
    @font-face {
      font-family: NotoSans-Medium;
      src: url(fonts/NotoSans-Medium.ttf);
    }
    @font-face {
      font-family: NotoSans-SemiBold;
      src: url(fonts/NotoSans-SemiBold.ttf);
    }
    @font-face {
      font-family: NotoSans-Bold;
      src: url(fonts/NotoSans-Bold.ttf);
    }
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
  </style>
  <div id="root"></div>
  <script src="/dev/preview/index.bundle?platform=web&lazy=false"></script>
</html>

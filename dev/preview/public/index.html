<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Kinlatch preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      flex-wrap: wrap;
      gap: 40px;
      align-items: center;
      justify-content: center;
      min-height: 100vh;
      margin: 0;
      background: #dde3df;
      color: #121a15;
      font:
        14px/1.4 system-ui,
        sans-serif;
    }
    iframe {
      width: 390px;
      height: min(844px, 96vh);
      border: 0;
      border-radius: 44px;
      background: #fff;
      box-shadow: 0 12px 40px #0003;
    }
    aside {
      width: 280px;
    }
    h2 {
      margin: 20px 0 6px;
      font-size: 14px;
    }
    p {
      margin: 6px 0;
      color: #46524a;
    }
    button {
      margin: 2px 0;
      padding: 8px 14px;
      border: 0;
      border-radius: 20px;
      background: #fff;
      font: inherit;
      cursor: pointer;
    }
    #status {
      min-height: 60px;
      margin-top: 20px;
      color: #121a15;
      font-weight: 600;
      overflow-wrap: anywhere;
    }
  </style>
  <iframe src="phone.html" title="Phone"></iframe>
  <aside>
    <h1>Kinlatch preview</h1>
    <p>Each tab is its own phone. <a href="." target="_blank" rel="noopener">Open another</a>.</p>
    <h2>Test logins</h2>
    <div id="logins"></div>
    <p>Sign-in codes arrive in the <a id="inbox" target="_blank">inbox</a>.</p>
    <h2>Camera</h2>
    <button id="scan">Scan the other tab’s QR code</button>
    <h2>Location</h2>
    <button id="arrive">Arrive at the venue</button>
    <button id="leave">Move away</button>
    <h2>Network</h2>
    <label><input id="online" type="checkbox" checked autocomplete="off" /> Online</label>
    <div id="status" role="status"></div>
  </aside>
</html>

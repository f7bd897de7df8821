<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Kinlatch preview</title>
  <link rel="icon" href="logo.svg" />
  <link rel="stylesheet" href="fonts.css" />
  <link rel="stylesheet" href="control-panel.css" />
  <iframe src="phone.html" title="Phone"></iframe>
  <aside>
    <header>
      <img src="logo.svg" alt="" width="48" height="48" />
      <div>
        <h1>Kinlatch preview</h1>
        <p>
          Each tab is its own phone. <a href="." target="_blank" rel="noopener">Open another</a>
        </p>
      </div>
    </header>
    <div class="column">
      <section>
        <h2>Test logins</h2>
        <p>Click one to copy its address.</p>
        <div id="logins"></div>
      </section>
      <section>
        <h2>Sign-in codes <a id="inbox" target="_blank">All email</a></h2>
        <div id="codes"><p>Codes appear here once you tap Send code.</p></div>
      </section>
    </div>
    <div class="column">
      <section>
        <h2>Try a pickup</h2>
        <ol>
          <li>Sign in as Sam. In <b>Check-in</b>, find the Riveras and check them in.</li>
          <li>In another tab, sign in as Ana and tap <b>Pass</b>.</li>
          <li>As Sam, tap <b>Scan</b>, use the camera button below, and slide to release.</li>
        </ol>
      </section>
      <section>
        <h2>Camera</h2>
        <button id="scan" class="primary">Scan the other tab’s QR code</button>
        <button id="rescan" disabled>Scan the same code again</button>
        <h2>Location</h2>
        <div class="row">
          <button id="arrive">Arrive at the venue</button>
          <button id="leave">Move away</button>
        </div>
        <h2>
          Network
          <label><input id="online" type="checkbox" checked autocomplete="off" /> Online</label>
        </h2>
      </section>
      <div id="status" role="status"></div>
    </div>
  </aside>
</html>

<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Returning to Haulbook</title>
  </head>
  <body>
    <p>You can close this window and return to Haulbook.</p>
    <script>
      // Cross-origin isolation removes `window.opener`; see ../signIn.ts.
      new BroadcastChannel('haulbook.dev.oauth').postMessage(location.href);
      window.close();
    </script>
  </body>
</html>

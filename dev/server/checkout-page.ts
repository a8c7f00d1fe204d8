export function checkoutPage(message: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in checkout</title>
  <link rel="icon" href="data:," />
  <style>
    :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
    body { max-width: 24rem; margin: 0 auto; padding: 3rem 1.5rem; }
    form { display: grid; gap: 0.75rem; margin-top: 2rem; }
    button { min-height: 3rem; border: 1px solid; border-radius: 0.75rem; font: inherit; }
    [value='paid'] { border: 0; background: #ffb000; color: #000; font-weight: 600; }
    [value='refunded'] { background: none; color: inherit; }
  </style>
  <h1>Stand-in checkout</h1>
  <p role="status">${message}</p>
  <form method="post">
    <button name="status" value="paid">Pay</button>
    <button name="status" value="refunded">Refund</button>
  </form>
  <p><small>A refund is final. To pay after one, tap Buy in the app again.</small></p>
</html>`;
}

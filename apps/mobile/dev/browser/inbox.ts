interface Message {
  phone: string;
  code: string;
  sentAt: string;
}

const POLL_MS = 700;
const SHOWN = 3;
const list = document.getElementById('inbox')!;
let shown = '';

function entry({ phone, code, sentAt }: Message): HTMLElement {
  const item = document.createElement('li');
  const digits = Object.assign(document.createElement('strong'), { textContent: code });
  item.append(`${phone} · ${new Date(sentAt).toLocaleTimeString()} `, digits);
  return item;
}

async function refresh(): Promise<void> {
  const body = await (await fetch('/dev/inbox')).text();
  // Redrawing an unchanged list would drop a code that is being selected.
  if (body === shown) return;
  list.replaceChildren(...(JSON.parse(body).messages as Message[]).slice(0, SHOWN).map(entry));
  shown = body;
}

setInterval(() => refresh().catch(() => undefined), POLL_MS);

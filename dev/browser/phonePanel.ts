const SHOWN_FOR_MS = 8000;

let panel: HTMLElement | undefined;

/** Shows what a phone would have done, such as opening its share sheet. Taps pass through it. */
export function showOnPhonePanel(title: string, text = ''): void {
  panel?.remove();
  const shown = (panel = document.createElement('aside'));
  shown.ariaLabel = 'On a phone';
  shown.style.cssText = `position:fixed;left:12px;bottom:96px;max-width:min(280px,70vw);max-height:50vh;
    overflow:hidden;padding:10px 12px;border-radius:10px;background:#0f172a;color:#fff;
    font:13px/1.4 system-ui;white-space:pre-wrap;overflow-wrap:anywhere;pointer-events:none`;
  shown.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: text }),
  );
  document.body.append(shown);
  setTimeout(() => shown.remove(), SHOWN_FOR_MS);
}

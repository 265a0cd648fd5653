interface SystemDialog<Choice extends string> {
  title: string;
  text: string;
  /** The label of each choice's button. */
  choices: Partial<Record<Choice, string>>;
  /** What Escape chooses. */
  dismissal: NoInfer<Choice>;
}

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, css: string, text = '') {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.textContent = text;
  return made;
}

/** Stands for a sheet that the phone itself would draw, so it is plain on purpose and lies outside the app's tree. */
export function showSystemDialog<Choice extends string>(content: SystemDialog<Choice>): Promise<Choice> {
  const form = element('form', 'display:grid;gap:8px');
  form.method = 'dialog';
  form.append(element('h2', 'margin:0;font-size:17px', content.title), element('p', 'margin:0 0 8px', content.text));
  for (const [value, label] of Object.entries<string | undefined>(content.choices)) {
    form.append(Object.assign(element('button', 'min-height:44px;font:inherit', label), { value }));
  }

  const dialog = element(
    'dialog',
    'width:240px;padding:20px;border:0;border-radius:12px;font:15px/1.4 system-ui;color-scheme:light dark;' +
      'box-shadow:0 0 0 100vmax #0006',
  );
  dialog.setAttribute('aria-label', content.title);
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve((dialog.returnValue as Choice) || content.dismissal);
    });
  });
}

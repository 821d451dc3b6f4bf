import type { PanelItem } from './feature';

const PANEL_ID = 'panel';
const OUTPUT_REFRESH_INTERVAL_MS = 250;
const MIN_DESKTOP_WIDTH_PX = 720;

export function isDesktopWindow(): boolean {
  return window === window.top && innerWidth >= MIN_DESKTOP_WIDTH_PX;
}

/** Loads this page again in a phone-sized frame, beside an empty panel that the framed app fills. */
export function showPhoneFrame(): void {
  document.body.innerHTML = `
    <style>
      body { margin: 0; display: flex; gap: 32px; justify-content: center; align-items: center;
        background: #23272f; color: #fff; color-scheme: dark; font: 14px system-ui, sans-serif; }
      iframe { width: 390px; height: min(844px, 96vh); border: 0; border-radius: 32px; }
      #${PANEL_ID} { width: 280px; max-height: 96vh; overflow-y: auto; display: grid; gap: 8px; }
      h2 { margin: 12px 0 0; font-size: 12px; letter-spacing: 1px; text-transform: uppercase; color: #b4bfce; }
      label { display: flex; gap: 12px; justify-content: space-between; white-space: nowrap; }
      output { white-space: normal; overflow-wrap: anywhere; text-align: right; }
    </style>
    <iframe title="Phone" src="/" allow="microphone; camera; autoplay"></iframe>
    <aside id="${PANEL_ID}"></aside>`;
}

/** Does nothing when the app is not framed. */
export function fillPanel(sections: Record<string, PanelItem[]>): void {
  const panel = window.parent.document.getElementById(PANEL_ID);
  const filledSections = Object.entries(sections).filter(([, items]) => items.length > 0);
  panel?.replaceChildren(
    ...filledSections.flatMap(([title, items]) => [
      createElement('h2', { textContent: title }),
      ...items.map(createRow),
    ]),
  );
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function createRow(item: PanelItem): HTMLElement {
  if (item.kind === 'button') {
    return createElement('button', {
      textContent: item.label,
      onpointerdown: () => item.onPress(),
      onpointerup: () => item.onRelease?.(),
    });
  }
  const label = createElement('label', { textContent: item.label });
  label.append(createInput(item));
  return label;
}

function createInput(item: Exclude<PanelItem, { kind: 'button' }>): HTMLElement {
  switch (item.kind) {
    case 'checkbox': {
      const checkbox = createElement('input', { type: 'checkbox', checked: item.isChecked });
      checkbox.onchange = () => item.onChange(checkbox.checked);
      return checkbox;
    }
    case 'select': {
      const select = createElement('select');
      select.append(...item.options.map((option) => new Option(option)));
      select.onchange = () => item.onChange(select.value);
      return select;
    }
    case 'output': {
      const output = createElement('output');
      setInterval(() => (output.textContent = item.getText()), OUTPUT_REFRESH_INTERVAL_MS);
      return output;
    }
  }
}

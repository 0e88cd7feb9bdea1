import { ServerError } from '../chat/api';
import type { Chat } from '../chat/chat';
import { button, element, setText } from './dom';

function field(label: string, input: HTMLInputElement): HTMLElement {
  return element('label', {}, element('span', {}, label), input);
}

/** Asks for a name and an email, neither of which the visitor has to give. */
export function createDetailsForm(chat: Chat, onDone: () => void): HTMLElement {
  const inputs = {
    name: element('input', { autocomplete: 'name', dir: 'auto' }),
    // The server judges the address: the browser's own check refuses those in other scripts.
    email: element('input', { autocomplete: 'email', inputmode: 'email', autocapitalize: 'off', spellcheck: 'false' }),
  };
  const problem = element('p', { id: 'details-problem', class: 'problem', role: 'alert' });

  function showProblem(error: unknown): void {
    const reply = error instanceof ServerError ? error.reply : null;
    setText(problem, reply?.message ?? 'No connection. Try again');
    for (const [name, input] of Object.entries(inputs)) {
      const isWrong = Boolean(reply?.fields?.[name]);
      input.setAttribute('aria-invalid', String(isWrong));
      input.setAttribute('aria-describedby', isWrong ? problem.id : '');
      if (isWrong) input.focus();
    }
  }

  const form = element(
    'form',
    { class: 'details', 'aria-labelledby': 'details-title' },
    element('h3', { id: 'details-title' }, 'How can we reach you?'),
    element('p', {}, 'Optional, in case you leave before we answer.'),
    element('div', { class: 'fields' }, field('Name', inputs.name), field('Email', inputs.email)),
    problem,
    element(
      'div',
      { class: 'actions' },
      button({ class: 'link' }, () => void chat.giveDetails().then(onDone), 'No thanks'),
      element('button', { class: 'primary' }, 'Save'),
    ),
  );
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const name = inputs.name.value.trim() || undefined;
    const email = inputs.email.value.trim() || undefined;
    chat.giveDetails(name || email ? { name, email } : undefined).then(onDone, showProblem);
  });
  return form;
}

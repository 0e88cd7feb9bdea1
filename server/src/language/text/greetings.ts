/** What chats open and close with: too short for a statistical detector, and each in one language only. */
const GREETINGS: Record<string, string> = {
  cs: 'ahoj, děkuji, díky, dobrý den',
  de: 'hallo, danke, guten tag, guten morgen, bitte, tschüss, nein',
  en: 'hi, hello, hey, thanks, thank you, yes, please, bye, good morning, help',
  es: 'hola, gracias, buenas, buenos días, buenos dias, adiós, adios, sí, vale, ayuda, precio',
  fi: 'kiitos, moikka',
  fr: 'bonjour, bonsoir, salut, merci, oui, au revoir',
  hu: 'szia, köszönöm, igen',
  id: 'halo, terima kasih, makasih',
  it: 'ciao, grazie, buongiorno, buonasera, salve',
  nl: 'bedankt, dank je, hoi, goedemorgen',
  pl: 'cześć, dziękuję, dzień dobry',
  pt: 'olá, oi, obrigado, obrigada, bom dia, boa tarde, não, sim',
  ru: 'привет, спасибо, здравствуйте, да, нет',
  sv: 'tack, hejsan',
  tr: 'merhaba, teşekkürler, selam, evet',
  uk: 'привіт, дякую',
};

const LANGUAGE_BY_GREETING = new Map(
  Object.entries(GREETINGS).flatMap(([lang, greetings]) => greetings.split(', ').map((greeting) => [greeting, lang])),
);

/** The language of the greeting that the text opens with, if any. */
export function greetingLanguage(text: string): string | undefined {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return LANGUAGE_BY_GREETING.get(words.slice(0, 2).join(' ')) ?? LANGUAGE_BY_GREETING.get(words[0] ?? '');
}

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Letter {
  subject: string;
  paragraphs: string[];
}

export interface Invitation {
  email: string;
  businessName: string;
  appUrl: string;
}

/** Keeps a Latin name or address in order inside Arabic text. */
const isolated = (text: string): string => `\u2068${text}\u2069`;

// The code stays out of the subject, which mail servers log and locked phones show.
export const LETTERS: Record<Language, { code(code: string): Letter; invitation(invitation: Invitation): Letter }> = {
  en: {
    code: (code) => ({
      subject: 'Your Butcher Shop sign-in code',
      paragraphs: [
        'Your sign-in code is:',
        code,
        'It works once, for 10 minutes. If you did not ask for it, ignore this message.',
      ],
    }),
    invitation: ({ email, businessName, appUrl }) => ({
      subject: `Join ${businessName}`,
      paragraphs: [
        `${businessName} has invited you to join its team.`,
        `Open the Butcher Shop app, or the address below, and sign in with ${email}.`,
        appUrl,
      ],
    }),
  },
  ar: {
    code: (code) => ({
      subject: 'رمز الدخول إلى تطبيق الملحمة',
      paragraphs: ['رمز الدخول:', code, 'يصلح مرة واحدة ولمدة 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.'],
    }),
    invitation: ({ email, businessName, appUrl }) => ({
      subject: `دعوة للعمل في ${businessName}`,
      paragraphs: [
        `وصلتك دعوة للعمل في ${isolated(businessName)}.`,
        `افتح التطبيق أو العنوان التالي، وسجّل الدخول بالبريد ${isolated(email)}.`,
        appUrl,
      ],
    }),
  },
};

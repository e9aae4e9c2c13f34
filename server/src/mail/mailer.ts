export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export const terminalMailer: Mailer = {
  async sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

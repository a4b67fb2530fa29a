import { EMAIL } from './headlessDevice';
import { advanceTime, openTab, pressButton, pressControl, typeText } from './userActions';

const SYNC_DURATION_MS = 1000;

export async function requestCode(email = EMAIL) {
  await typeText('E-mail address', email);
  await pressButton('Send code');
}

export async function enterCode(code) {
  await typeText('Six-digit code', code);
  await advanceTime(SYNC_DURATION_MS);
}

export async function signIn(server, email = EMAIL) {
  await requestCode(email);
  await enterCode(server.getSignInCode(email));
}

export async function openLinkScreen() {
  await openTab('Settings');
  await pressButton(/Link an account/);
}

export async function openRestoreScreen() {
  await pressControl('checkbox', /./);
  await pressButton('I already have an account');
}

export async function linkAccount(server) {
  await openLinkScreen();
  await signIn(server);
  await pressButton('Continue');
}

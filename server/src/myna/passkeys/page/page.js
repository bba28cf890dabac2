const TEXTS = {
  en: {
    registration: 'Create a passkey',
    authentication: 'Sign in with a passkey',
    prompt: 'Use your face, fingerprint or screen lock. You will then go back to Myna.',
    continue: 'Continue',
    done: 'All done.',
    back: 'Back to Myna',
    failed: 'That did not work. Try again, or close this page and use an e-mail code.',
    expired: 'This page has expired. Close it and start again in Myna.',
    unsupported: 'This browser cannot use passkeys. Close this page and use an e-mail code.',
  },
  zh: {
    registration: '创建通行密钥',
    authentication: '用通行密钥登录',
    prompt: '请验证面容、指纹或锁屏密码，完成后会回到八哥跟读。',
    continue: '继续',
    done: '验证完成。',
    back: '返回八哥跟读',
    failed: '没有成功。请再试一次，或关闭本页，改用邮箱验证码。',
    expired: '本页已过期。请关闭本页，回到八哥跟读重新开始。',
    unsupported: '这个浏览器不支持通行密钥。请关闭本页，改用邮箱验证码。',
  },
};
const RESPONSE_MEMBERS = ['clientDataJSON', 'attestationObject', 'authenticatorData', 'signature', 'userHandle'];

const query = new URLSearchParams(location.search);
const language = query.get('language') === 'zh' ? 'zh' : 'en';
const texts = TEXTS[language];
const message = document.getElementById('message');
const button = document.getElementById('action');

function decodeBase64Url(value) {
  const binary = atob(value.replace(/-/g, '+').replace(/_/g, '/'));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0));
}

function encodeBase64Url(buffer) {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(buffer)));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

function requestCredential({ kind, options }) {
  const publicKey = { ...options, challenge: decodeBase64Url(options.challenge) };
  if (kind === 'authentication') return navigator.credentials.get({ publicKey });

  const decodeId = (entity) => ({ ...entity, id: decodeBase64Url(entity.id) });
  publicKey.user = decodeId(options.user);
  publicKey.excludeCredentials = options.excludeCredentials.map(decodeId);
  return navigator.credentials.create({ publicKey });
}

function serializeCredential({ id, rawId, type, response }) {
  const members = RESPONSE_MEMBERS.filter((name) => response[name]).map((name) => [name, encodeBase64Url(response[name])]);
  return { id, rawId: encodeBase64Url(rawId), type, response: Object.fromEntries(members) };
}

async function fetchJson(path, init) {
  const response = await fetch(path, init);
  if (!response.ok) throw new Error(`${path} returned status ${response.status}`);
  return response.json();
}

function showAction(text, label, onClick) {
  message.textContent = text;
  Object.assign(button, { textContent: label, onclick: onClick, hidden: false, disabled: false });
}

async function answerChallenge(challenge) {
  button.disabled = true;
  try {
    const credential = await requestCredential(challenge);
    const { url } = await fetchJson('authorize', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        challenge: challenge.options.challenge,
        credential: serializeCredential(credential),
        codeChallenge: query.get('code_challenge'),
        redirectUri: query.get('redirect_uri'),
        state: query.get('state'),
      }),
    });
    // Some browsers open an app's URL scheme only from a tap.
    showAction(texts.done, texts.back, () => location.assign(url));
    location.assign(url);
  } catch {
    showAction(texts.failed, texts.continue, () => answerChallenge(challenge));
  }
}

async function loadPage() {
  document.documentElement.lang = language;
  if (!window.PublicKeyCredential) {
    message.textContent = texts.unsupported;
    return;
  }
  try {
    const challenge = await fetchJson(`challenges/${encodeURIComponent(query.get('challenge'))}`);
    document.getElementById('title').textContent = texts[challenge.kind];
    showAction(texts.prompt, texts.continue, () => answerChallenge(challenge));
  } catch {
    message.textContent = texts.expired;
  }
}

loadPage();

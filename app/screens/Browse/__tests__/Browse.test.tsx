import { act, screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createFakeScannerServices } from '../../../../testing/fakes/scanner';
import { NEXT_TEXTBOOK, TEXTBOOK } from '../../../../testing/fixtures/lessons';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

const PUBLISHER = { id: 'myna', name: 'Myna Books', translation: '八哥', textbookCount: 2 };
const GRADE_SIX_TEXTBOOK = { ...TEXTBOOK, id: 'myna-6a', title: 'Myna English 6A', grade: 6 };

beforeEach(() =>
  apiServer.use(
    http.get(`${API_URL}/publishers`, () => HttpResponse.json([PUBLISHER])),
    http.get(`${API_URL}/textbooks`, () => HttpResponse.json([TEXTBOOK, GRADE_SIX_TEXTBOOK])),
  ),
);

function answerLookups(createResponse) {
  const resolver = jest.fn(createResponse);
  apiServer.use(http.get(`${API_URL}/textbooks/by-isbn/:isbn`, resolver));
  return resolver;
}

const createNotFoundResponse = () => HttpResponse.json({ code: 'not_found' }, { status: 404 });

async function scanCodes(...codes) {
  const { barcodeScanner } = await renderApp({ routes: [{ name: 'Scan' }] });
  await act(async () => codes.forEach((code) => barcodeScanner.view.onScan(code)));
}

describe('browsing', () => {
  const routes = [{ name: 'TextbookPicker' }];

  test("a publisher's list starts on the child's grade", async () => {
    await renderApp({ routes });

    await pressButton(/Myna Books/);

    expect(await screen.findByText(TEXTBOOK.title)).toBeOnTheScreen();
    expect(screen.queryByText(GRADE_SIX_TEXTBOOK.title)).not.toBeOnTheScreen();
  });

  test('denying the camera hides Scan and keeps Browse', async () => {
    const services = createFakeScannerServices({ permission: 'undetermined', answer: 'denied' });
    await renderApp({ routes, services });

    await pressButton('Scan');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan' })).not.toBeOnTheScreen();
    expect(await screen.findByText('Myna Books')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  test('a match opens its contents', async () => {
    answerLookups(() => HttpResponse.json([TEXTBOOK]));

    await scanCodes(TEXTBOOK.isbn);

    expect(await screen.findByText('My schoolbag')).toBeOnTheScreen();
  });

  test('a code reported five times is looked up once', async () => {
    const lookups = answerLookups(createNotFoundResponse);

    await scanCodes(...Array(5).fill('9787107389245'));

    await screen.findByText('Not in library yet — try New Images');
    expect(lookups).toHaveBeenCalledTimes(1);
  });

  test('a grocery code is not a book barcode', async () => {
    await scanCodes('6901234567892');

    expect(await screen.findByText('Not a book barcode')).toBeOnTheScreen();
  });

  test('a lookup without a connection says so', async () => {
    answerLookups(() => HttpResponse.error());

    await scanCodes(TEXTBOOK.isbn);

    expect(await screen.findByText('Offline, try later')).toBeOnTheScreen();
  });

  test('the parent picks between editions that share an ISBN', async () => {
    answerLookups(() => HttpResponse.json([TEXTBOOK, NEXT_TEXTBOOK]));
    await scanCodes(TEXTBOOK.isbn);

    await pressButton(new RegExp(NEXT_TEXTBOOK.title));

    expect(await screen.findByText('At the zoo')).toBeOnTheScreen();
  });

  test('the light button turns the torch on', async () => {
    const { barcodeScanner } = await renderApp({ routes: [{ name: 'Scan' }] });

    await pressButton('Turn the light on');

    expect(barcodeScanner.view.isTorchOn).toBe(true);
  });

  test('a camera that cannot start leads to typing the ISBN', async () => {
    const { barcodeScanner } = await renderApp({ routes: [{ name: 'Scan' }] });

    await act(async () => barcodeScanner.view.onError());

    expect(await screen.findByLabelText('ISBN')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  async function submitIsbn(text) {
    await renderApp({ routes: [{ name: 'IsbnEntry' }] });
    await userEvent.paste(screen.getByLabelText('ISBN'), text);
    await pressButton('Find the book');
  }

  test('an ISBN with dashes is looked up as digits', async () => {
    const lookups = answerLookups(createNotFoundResponse);

    await submitIsbn('978-7-107-38924-5');

    await screen.findByText('Not in library yet — try New Images');
    expect(lookups.mock.calls[0][0].params.isbn).toBe('9787107389245');
  });

  test('a mistyped digit is reported beside the field', async () => {
    await submitIsbn('9787107389246');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not a book barcode. Compare all 13/);
  });

  test('Try again repeats a failed lookup', async () => {
    answerLookups(() => HttpResponse.error());
    await submitIsbn(TEXTBOOK.isbn);
    await screen.findByText('Offline, try later');
    answerLookups(() => HttpResponse.json([TEXTBOOK]));

    await pressButton('Try again');

    expect(await screen.findByText('My schoolbag')).toBeOnTheScreen();
  });
});

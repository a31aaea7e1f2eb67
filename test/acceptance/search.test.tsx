import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DatabaseError } from '../../src/ports/Database';
import { buildEpub } from '../documents/buildEpub';
import { buildPdf } from '../documents/buildPdf';
import { findResult, pressButton, pressCheckbox, pressRadio, searchFor } from '../support/appSteps';
import { buildNumberedFiles } from '../support/buildNumberedFiles';
import { createCallInterceptor } from '../support/createCallInterceptor';
import { launchApp, pressSystemBack } from '../support/launchApp';
import {
  chooseSyntax,
  expectResults,
  listHighlights,
  scrollToResult,
} from '../support/searchSteps';
import { RESULT_PAGE_SQL } from '../support/sqlPatterns';

const FILES = { 'budget.txt': 'The quarterly totals', 'fruit.txt': 'red big apple' };

describe('finding files', () => {
  test('a file is found by its name', async () => {
    await launchApp({ files: FILES });

    await searchFor('budget');

    await expectResults(['budget.txt']);
    expect(screen.getByText('Name only')).toBeOnTheScreen();
  });

  test('a file is found by its content, with a highlighted snippet', async () => {
    await launchApp({ files: FILES });

    await searchFor('quarterly');

    await expectResults(['budget.txt']);
    expect(screen.getByText('The quarterly totals')).toBeOnTheScreen();
    expect(await listHighlights('budget.txt')).toEqual(['quarterly']);
  });

  test.each([
    { query: '"big apple"', expectedHighlights: ['big apple'] },
    { query: 'red apple ~1', expectedHighlights: ['red', 'apple'] },
  ])('$query matches "red big apple"', async ({ query, expectedHighlights }) => {
    await launchApp({ files: FILES });

    await searchFor(query);

    expect(await listHighlights('fruit.txt')).toEqual(expectedHighlights);
  });

  test('a phrase does not match its words in another order', async () => {
    await launchApp({ files: FILES });

    await searchFor('"apple big"');

    expect(await screen.findByText('No matches for “"apple big"”')).toBeOnTheScreen();
  });

  test.each([
    { query: '#abc', expectedName: 'tag.txt' },
    { query: '語テ', expectedName: 'japanese.txt' },
  ])('$query finds only $expectedName', async ({ query, expectedName }) => {
    await launchApp({
      files: { 'tag.txt': '#abc', 'japanese.txt': '日本語テキスト', 'other.txt': 'abc テ 語' },
    });

    await searchFor(query);

    await expectResults([expectedName]);
    expect(await listHighlights(expectedName)).toEqual([query]);
  });

  test('130 results start with a page of 50, and scrolling loads pages 2 and 3', async () => {
    await launchApp({ files: buildNumberedFiles(130, 'apple') });
    await searchFor('apple');
    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Loading page 2 of 3')).toBeOnTheScreen();

    await scrollToResult(41);
    await screen.findByText('Loading page 3 of 3');
    await scrollToResult(85);
    await screen.findByText('Page 2 of 3');
    await scrollToResult(121);

    expect(await findResult('note-130.txt')).toBeOnTheScreen();
    expect(await screen.findByText('Page 3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('130 files')).toBeOnTheScreen();
  });
});

describe('query options', () => {
  test('an invalid regex shows an inline error and leaves the results unchanged', async () => {
    await launchApp({ files: FILES });
    await chooseSyntax('Regex');
    await searchFor('ap+le');
    await findResult('fruit.txt');

    await searchFor('[abc');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a closing bracket/);
    expect(await listHighlights('fruit.txt')).toEqual(['apple']);
  });

  test('Match case searches again', async () => {
    await launchApp({ files: { 'upper.txt': 'Apple', 'lower.txt': 'apple' } });
    await searchFor('Apple');
    await screen.findByText('2 files');

    await pressCheckbox('Match case');

    await expectResults(['upper.txt']);
  });

  test('choosing Proximity searches again with the chosen distance', async () => {
    await launchApp({
      files: { 'near.txt': 'red a b c d apple', 'far.txt': 'red a b c d e apple' },
    });
    await searchFor('red apple');
    await screen.findByText('2 files');

    await pressButton(/^How to search/);
    await pressRadio(/^Proximity/);
    await pressButton('Fewer words between');
    await pressButton('Done');

    await expectResults(['near.txt']);
  });
});

describe('typing', () => {
  test('the search key runs the query', async () => {
    await launchApp({ files: FILES });

    await userEvent.type(screen.getByRole('searchbox'), 'red', { submitEditing: true });

    await expectResults(['fruit.txt']);
  });

  test('the total is announced to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await launchApp({ files: FILES });

    await searchFor('red');

    await waitFor(() => expect(announce).toHaveBeenCalledWith('1 file found'));
  });

  test('a word completion runs the completed query', async () => {
    await launchApp({ files: FILES });

    await userEvent.paste(screen.getByRole('searchbox'), 'totals quar');
    await pressButton('Search for totals quarterly');

    await expectResults(['budget.txt']);
  });

  test('a misspelled word gets a correction', async () => {
    await launchApp({ files: FILES });

    await searchFor('quartrely');
    await pressButton('Did you mean “quarterly”?');

    await expectResults(['budget.txt']);
  });

  test('system Back discards an edit and returns to the results', async () => {
    await launchApp({ files: FILES });
    await searchFor('apple');
    await findResult('fruit.txt');
    await userEvent.paste(screen.getByRole('searchbox'), 'quar');

    await pressSystemBack();

    await expectResults(['fruit.txt']);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('apple');
  });
});

describe('result rows', () => {
  const LONG_FILE = { 'long.txt': `big apple ${'and so on '.repeat(20)}`.repeat(23) };

  test('a count that the index lacks is loaded for the row', async () => {
    await launchApp({ files: LONG_FILE });

    await searchFor('"big apple"');

    expect(await screen.findByText('23 matches')).toBeOnTheScreen();
  });

  test('Brief mode shows 20 snippets and counts the other hits', async () => {
    await launchApp({ files: LONG_FILE });
    await searchFor('apple');

    await pressRadio('Brief');

    expect(await screen.findByText('3 more matches')).toBeOnTheScreen();
    expect(screen.getAllByTestId('highlight')).toHaveLength(20);
  });

  test('a tapped snippet opens the Viewer at its hit', async () => {
    await launchApp({ files: { 'a.txt': `red apple ${'and so on '.repeat(20)}green apple` } });
    await pressRadio('Brief');
    await searchFor('apple');

    await pressButton(/green apple$/);

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('a snippet of a book is labelled with its chapter title', async () => {
    const book = buildEpub([{ title: 'The Orchard', paragraphs: ['An apple fell.'] }]);
    await launchApp({ files: { 'book.epub': book } });
    await pressRadio('Brief');

    await searchFor('apple');

    expect(await screen.findByText('The Orchard')).toBeOnTheScreen();
  });

  test('the chevron collapses a row to its first snippet', async () => {
    await launchApp({ files: LONG_FILE });
    await pressRadio('Brief');
    await searchFor('apple');
    await screen.findByText('3 more matches');

    await pressButton('Hide excerpts');

    expect(screen.getAllByTestId('highlight')).toHaveLength(1);
  });

  test('Brief mode expands every row that has few hits', async () => {
    await launchApp({ files: { 'a.txt': 'apple', 'b.txt': 'apple', 'c.txt': 'apple' } });
    await pressRadio('Brief');

    await searchFor('apple');

    expect(await screen.findAllByRole('button', { name: 'Hide excerpts' })).toHaveLength(3);
  });

  test('a later row with many hits is expanded by its chevron', async () => {
    await launchApp({ files: { ...LONG_FILE, 'apple.txt': 'apple' } });
    await pressRadio('Brief');
    await searchFor('apple');

    await pressButton('Show excerpts');

    expect(await screen.findByText('3 more matches')).toBeOnTheScreen();
  });

  test('a scan says why only its name was searched', async () => {
    await launchApp({ files: { 'receipt.pdf': await buildPdf(['']) } });

    await searchFor('receipt');

    expect(await findResult('receipt.pdf')).toHaveTextContent(/No text layer, so only the name/);
  });
});

describe('interrupted searches', () => {
  test('a slow search can be stopped and run again', async () => {
    const { overrideServices, holdCalls } = createCallInterceptor();
    await launchApp({ files: FILES, overrideServices });
    const releaseCalls = holdCalls(RESULT_PAGE_SQL);
    await searchFor('apple');

    await pressButton('Stop');
    releaseCalls();
    await pressButton('Search again');

    await expectResults(['fruit.txt']);
  });

  test('a failed search can be tried again', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchApp({ files: FILES, overrideServices });
    failNextCall(RESULT_PAGE_SQL, new DatabaseError('other', 'injected'));
    await searchFor('apple');
    await screen.findByText('That search didn’t finish');

    await pressButton('Try again');

    await expectResults(['fruit.txt']);
  });
});

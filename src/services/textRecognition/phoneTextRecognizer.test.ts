import { createRecognizedLine } from '../../../test/createRecognizedLine';
import { phoneTextRecognizer } from './phoneTextRecognizer';

const mockRecognizeLines = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    name === 'TextRecognition' ? { recognizeLines: mockRecognizeLines } : undefined,
}));

describe('phoneTextRecognizer', () => {
  it('passes the image URI to the native module', async () => {
    mockRecognizeLines.mockResolvedValue([]);

    await phoneTextRecognizer.recognize('file:///cache/label.jpg');

    expect(mockRecognizeLines).toHaveBeenLastCalledWith('file:///cache/label.jpg');
  });

  it('returns the native lines in reading order', async () => {
    mockRecognizeLines.mockResolvedValue([
      createRecognizedLine('Retinol', { left: 0, top: 24, width: 100 }),
      createRecognizedLine('Ingredients: Aqua,', { left: 0, top: 0, width: 300 }),
    ]);

    const lines = await phoneTextRecognizer.recognize('file:///cache/label.jpg');

    expect(lines).toEqual(['Ingredients: Aqua,', 'Retinol']);
  });

  it('rejects when the native module rejects', async () => {
    mockRecognizeLines.mockRejectedValue(new Error('The image cannot be decoded.'));

    await expect(phoneTextRecognizer.recognize('file:///cache/label.jpg')).rejects.toThrow(
      'The image cannot be decoded.',
    );
  });
});

// A Marian model in miniature that translates word for word. It is real ONNX, so it runs the real loading code.

function varint(value: number): Buffer {
  return value < 128 ? Buffer.of(value) : Buffer.concat([Buffer.of((value & 127) | 128), varint(value >>> 7)]);
}

/** A protocol buffer, from `[field number, value]` pairs of onnx.proto. */
function proto(...fields: [number, number | string | Buffer][]): Buffer {
  return Buffer.concat(
    fields.flatMap(([number, value]) =>
      typeof value === 'number'
        ? [varint(number << 3), varint(value)]
        : [varint((number << 3) | 2), varint(Buffer.byteLength(value)), Buffer.from(value)],
    ),
  );
}

const FLOAT = 1;
const INT64 = 7;
const each = <Value>(number: number, values: Value[]) => values.map((value): [number, Value] => [number, value]);
const attribute = (name: string, value: number) => proto([1, name], [3, value], [20, 2]);

function port(name: string, type: number, shape: (string | number)[]) {
  const dims = shape.map((dim) => proto([typeof dim === 'number' ? 1 : 2, dim]));
  return proto([1, name], [2, proto([1, proto([1, type], [2, proto(...each(1, dims))])])]);
}

function constant(name: string, shape: number[], values: number[]) {
  return proto(...each(1, shape), [2, FLOAT], [8, name], [9, Buffer.from(Float32Array.from(values).buffer)]);
}

function node(op: string, inputs: string[], output: string, ...attributes: Buffer[]) {
  return proto(...each(1, inputs), [2, output], [4, op], ...each(5, attributes));
}

function onnx(nodes: Buffer[], constants: Buffer[], inputs: Buffer[], outputs: Buffer[]) {
  const graph = proto(...each(1, nodes), [2, 'toy'], ...each(5, constants), ...each(11, inputs), ...each(12, outputs));
  return proto([1, 8], [7, graph], [8, proto([2, 17])]);
}

/** Looks each token up, as a one-hot row that names its translation. */
function encoder(translatedIds: number[]) {
  const size = translatedIds.length;
  const rows = translatedIds.flatMap((id) => translatedIds.map((_, column) => Number(column === id)));
  return onnx(
    [node('Gather', ['dictionary', 'input_ids'], 'last_hidden_state')],
    [constant('dictionary', [size, size], rows)],
    [port('input_ids', INT64, [1, 'length']), port('attention_mask', INT64, [1, 'length'])],
    [port('last_hidden_state', FLOAT, [1, 'length', size])],
  );
}

/** Writes the encoder's next row, counting its steps in the cache. */
function decoder(size: number) {
  const past = 'past_key_values.0.decoder.key';
  return onnx(
    [
      node('Shape', [past], 'step', attribute('start', 2), attribute('end', 3)),
      node('Gather', ['encoder_hidden_states', 'step'], 'logits', attribute('axis', 1)),
      node('Concat', [past, 'tick'], 'present.0.decoder.key', attribute('axis', 2)),
    ],
    [constant('tick', [1, 1, 1, 1], [0])],
    [
      port('input_ids', INT64, [1, 1]),
      port('encoder_hidden_states', FLOAT, [1, 'length', size]),
      port(past, FLOAT, [1, 1, 'past_decoder_sequence_length', 1]),
    ],
    [port('logits', FLOAT, [1, 1, size]), port('present.0.decoder.key', FLOAT, [1, 1, 'steps', 1])],
  );
}

/** The files of a model that knows these lower-case words. Like the real ones, it loses every other token. */
export function toyModelFiles(dictionary: Record<string, string>): Record<string, Buffer> {
  const specials = ['</s>', '<unk>', '<pad>'];
  const pieceOf = (word: string) => (word.startsWith('>>') ? word : `▁${word}`);
  const pieces = new Map(Object.entries(dictionary).map(([from, to]) => [pieceOf(from), pieceOf(to)]));
  const vocabulary = [...new Set([...specials, '▁', ...'.,?!', ...[...pieces].flat()])];
  const tokenIds = { eos_token_id: 0, pad_token_id: 2, decoder_start_token_id: 2 };
  const sizes = {
    d_model: 1,
    encoder_layers: 1,
    decoder_layers: 1,
    encoder_attention_heads: 1,
    decoder_attention_heads: 1,
  };
  const metaspace = { type: 'Metaspace', replacement: '▁', add_prefix_space: true };
  const json = (value: object) => Buffer.from(JSON.stringify(value));
  return {
    'config.json': json({ model_type: 'marian', is_encoder_decoder: true, ...sizes, ...tokenIds }),
    'generation_config.json': json({ ...tokenIds, num_beams: 4, max_length: 512 }),
    'tokenizer_config.json': json({
      tokenizer_class: 'MarianTokenizer',
      eos_token: '</s>',
      unk_token: '<unk>',
      pad_token: '<pad>',
    }),
    'tokenizer.json': json({
      added_tokens: specials.map((content, id) => ({ id, content, special: true })),
      normalizer: { type: 'Lowercase' },
      pre_tokenizer: { type: 'Sequence', pretokenizers: [{ type: 'WhitespaceSplit' }, metaspace] },
      post_processor: {
        type: 'TemplateProcessing',
        single: [{ Sequence: { id: 'A', type_id: 0 } }, { SpecialToken: { id: '</s>', type_id: 0 } }],
      },
      decoder: metaspace,
      model: { type: 'Unigram', unk_id: 1, vocab: vocabulary.map((piece) => [piece, -1]) },
    }),
    'onnx/encoder_model_quantized.onnx': encoder(
      vocabulary.map((piece) => vocabulary.indexOf(pieces.get(piece) ?? piece)),
    ),
    'onnx/decoder_model_merged_quantized.onnx': decoder(vocabulary.length),
  };
}

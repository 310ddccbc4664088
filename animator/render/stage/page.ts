// The browser's entry. The first message is the figure, and each later one calls a method of the stage. The answer
// is bytes, or text for an error.
import { decode } from 'cbor-x';
import type { Figure } from '../../figure/figure';
import { createStage, type Stage } from './stage';

type Method = (...args: unknown[]) => Uint8Array<ArrayBuffer> | void;

const socket = new WebSocket(location.href.replace('http', 'ws'));
socket.binaryType = 'arraybuffer';
let stage: Stage | undefined;

function answer(message: unknown) {
  if (!stage) return void (stage = createStage(message as Figure));
  const [method, ...args] = message as [keyof Stage, ...unknown[]];
  return (stage[method] as Method)(...args);
}

socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
  try {
    socket.send(answer(decode(new Uint8Array(data))) ?? new Uint8Array());
  } catch (error) {
    socket.send(String(error));
  }
};

export { adjustableBench } from './benches/adjustable-bench';
export { boundingRadius, distanceTo } from './distance';
export { floor } from './floor';
export { pullUpBar } from './frames/pull-up-bar';
export { mat } from './home/mat';
export type { BodyView, Finish, Handle, Piece, Prop, Shape, Surface } from './prop';
export { barbell } from './weights/barbell';
export { dumbbells } from './weights/dumbbells';

import { PerspectiveCamera, Scene, WebGLRenderer, WebGLRenderTarget, type Object3D } from 'three';
import type { Piece } from '../../equipment/prop';
import type { Figure } from '../../figure/figure';
import type { Frame } from '../../motion/performance';
import { FIELD_OF_VIEW, orientation, type Camera } from '../camera/camera';
import type { Size } from '../look';
import { isSolid, piecePatches, vertexAreas, type Patches } from '../patches';
import type { Setting } from '../setting';
import { backFaceCuller } from './back-faces';
import { STAGE_RGB } from './colour';
import { createEdgeFade } from './edge-fade';
import { createFlesh } from './flesh';
import { createFloor } from './floor';
import { halve } from './halve';
import { labelledSkin } from './labels';
import { placeOccluders } from './occlusion';
import { createPieces } from './pieces';
import { toVideoFrame } from './yuv';

const casters = (pieces: readonly Piece[]) =>
  pieces.filter((piece) => isSolid(piece) && piece.finish !== 'mat' && piece.finish !== 'wall').map(piecePatches);

/** Pictures come back as RGBA with the bottom row first, unless a method says otherwise. */
export function createStage(figure: Figure) {
  const renderer = new WebGLRenderer();
  const target = new WebGLRenderTarget();
  const lens = new PerspectiveCamera(FIELD_OF_VIEW, 1, 20, 2500);
  let pixels = new Uint8Array();

  const flesh = createFlesh(figure);
  const floor = createFloor();
  const fixed = createPieces();
  const moving = createPieces();
  const scene = new Scene().add(flesh.mesh, floor.mesh, fixed.group, moving.group, createEdgeFade());

  const { geometry } = flesh.mesh;
  const skin: Patches = {
    position: geometry.attributes.position.array as Float32Array,
    normal: geometry.attributes.normal.array as Float32Array,
    area: vertexAreas(figure.position, figure.index),
  };
  const cullFor = backFaceCuller(geometry);
  let fixedCasters: Patches[] = [];

  function draw(subject: Object3D, camera: Camera, { width, height }: Size) {
    lens.position.set(...camera.position);
    lens.quaternion.copy(orientation(camera));
    lens.aspect = width / height;
    lens.updateProjectionMatrix();
    cullFor(lens.position);
    target.setSize(width, height);
    renderer.setRenderTarget(target);
    if (subject === scene) renderer.setClearColor(STAGE_RGB, 1);
    else renderer.setClearColor(0, 0);
    renderer.render(subject, lens);
    if (pixels.length !== width * height * 4) pixels = new Uint8Array(width * height * 4);
    renderer.readRenderTargetPixels(target, 0, 0, width, height, pixels);
    if (renderer.getContext().isContextLost()) throw new Error('Chromium lost its WebGL context');
    return pixels;
  }

  const drawFinely = (subject: Object3D, camera: Camera, size: Size) =>
    halve(draw(subject, camera, { width: 2 * size.width, height: 2 * size.height }), size);

  renderer.debug.onShaderError = (gl, program, ...shaders) => {
    throw new Error(
      [gl.getProgramInfoLog(program), ...shaders.map((shader) => gl.getShaderInfoLog(shader))].join('\n'),
    );
  };

  return {
    dress({ lit, fixedPieces, centre, eyesClosed = false }: Setting) {
      flesh.light(lit);
      flesh.setEyesClosed(eyesClosed);
      fixed.show(fixedPieces);
      fixedCasters = casters(fixedPieces);
      floor.centreOn(centre.x, centre.z);
    },
    pose({ stance, effort, pieces }: Frame) {
      flesh.pose(stance, effort);
      placeOccluders(stance);
      moving.show(pieces);
      floor.shade([skin, ...fixedCasters, ...casters(pieces)]);
    },
    picture: (camera: Camera, size: Size) => drawFinely(scene, camera, size),
    /** The picture as the video encoder takes it. */
    videoFrame: (camera: Camera, size: Size) => toVideoFrame(draw(scene, camera, size), size),
    /** The figure alone on nothing, with its colour multiplied by its alpha. */
    cutOut: (camera: Camera, size: Size) => drawFinely(flesh.mesh, camera, size),
    /** The figure alone, with the label of the nearest vertex in each pixel's red. */
    labels: (camera: Camera, size: Size, labels: Uint8Array) => draw(labelledSkin(geometry, labels), camera, size),
  };
}

export type Stage = ReturnType<typeof createStage>;

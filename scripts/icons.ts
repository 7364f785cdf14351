/** Draws every target's icon and splash image from src/assets/mark.svg. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {PALETTES} from '../src/constants/tokens';

const MARK = readFileSync('src/assets/mark.svg', 'utf8').trim();
const {ink, me, opp, chalk} = PALETTES.dark;

const tile = (cornerRadius: number) =>
  `<rect width="100" height="100" rx="${cornerRadius}" fill="${ink}"/>`;

/** Centres the mark on a square, at a percentage of its side. */
function compose(percent: number, ground = '') {
  const inset = (100 - percent) / 2;
  const frame = `x="${inset}" y="${inset}" width="${percent}" height="${percent}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}${MARK.replace('<svg', `<svg ${frame}`)}</svg>\n`;
}

const ART = {
  rounded: compose(76, tile(22)),
  favicon: compose(90, tile(22)),
  /** For systems that cut their own shape. A maskable web icon keeps the middle 80%. */
  fullBleed: compose(74, tile(0)),
  /** Android shows the middle two thirds of an adaptive layer and of a splash icon. */
  layer: compose(50),
  bare: compose(100),
  silhouette: compose(92).replaceAll(me, chalk).replaceAll(opp, chalk),
};

type Image = [path: string, art: string, pixels: number];

const ANDROID = 'android/app/src';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS = 'ios/Tapside/Images.xcassets';
const WEB = 'public/icons';

const IMAGES: Image[] = [
  ...Object.entries(DENSITIES).flatMap(([density, scale]): Image[] => {
    const launcher = `${ANDROID}/main/res/mipmap-${density}/ic_launcher`;
    const notice = `${ANDROID}/wear/res/drawable-${density}/ic_notice`;
    return [
      [`${launcher}.png`, ART.rounded, 48 * scale],
      [`${launcher}_foreground.png`, ART.layer, 108 * scale],
      [`${notice}.png`, ART.silhouette, 24 * scale],
    ];
  }),
  [`${ANDROID}/phone/res/drawable-xxxhdpi/splash_icon.png`, ART.layer, 1152],
  [`${IOS}/AppIcon.appiconset/icon.png`, ART.fullBleed, 1024],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, ART.bare, 256],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, ART.bare, 384],
  [`${WEB}/icon-192.png`, ART.rounded, 192],
  [`${WEB}/icon-512.png`, ART.rounded, 512],
  [`${WEB}/maskable-512.png`, ART.fullBleed, 512],
  [`${WEB}/apple-touch-icon.png`, ART.fullBleed, 180],
];

function save(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, content);
}

async function render([path, art, pixels]: Image) {
  const image = sharp(Buffer.from(art)).resize(pixels);
  // The App Store refuses an icon that has an alpha channel.
  if (art === ART.fullBleed) image.removeAlpha();
  save(path, await image.png({compressionLevel: 9}).toBuffer());
}

save(`${WEB}/favicon.svg`, ART.favicon);
void Promise.all(IMAGES.map(render));

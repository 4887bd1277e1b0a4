import {
  sampleBoucle,
  sampleCane,
  sampleMarble,
  sampleMottle,
  sampleTrellis,
  sampleWeave,
  sampleWood,
  type Pattern,
} from './patterns';

export interface MaterialTexture {
  pattern: Pattern;
  darkColor: string;
  tileSizeCm: number;
  resolution: number;
}

export interface Material {
  name: string;
  /** The sRGB color, or the light end of `texture`. */
  color: string;
  roughness: number;
  metalness?: number;
  emissiveColor?: string;
  isDoubleSided?: boolean;
  texture?: MaterialTexture;
}

const FINISHES = {
  wood: { pattern: sampleWood, tileSizeCm: 55, resolution: 512, roughness: 0.5 },
  weave: { pattern: sampleWeave, tileSizeCm: 26, resolution: 256, roughness: 0.95 },
  boucle: { pattern: sampleBoucle, tileSizeCm: 24, resolution: 256, roughness: 1 },
  velvet: { pattern: sampleMottle, tileSizeCm: 45, resolution: 256, roughness: 0.75 },
  leather: { pattern: sampleMottle, tileSizeCm: 45, resolution: 256, roughness: 0.45 },
  clay: { pattern: sampleMottle, tileSizeCm: 20, resolution: 256, roughness: 0.7 },
  marble: { pattern: sampleMarble, tileSizeCm: 60, resolution: 512, roughness: 0.25 },
  cane: { pattern: sampleCane, tileSizeCm: 14, resolution: 128, roughness: 0.65 },
  trellis: { pattern: sampleTrellis, tileSizeCm: 57, resolution: 512, roughness: 1 },
};

function createTextured(
  name: string,
  finish: keyof typeof FINISHES,
  [darkColor, color]: readonly [string, string],
): Material {
  const { roughness, ...texture } = FINISHES[finish];
  return { name, color, roughness, texture: { ...texture, darkColor } };
}

export const WALNUT = createTextured('Walnut', 'wood', ['#3C2518', '#82593B']);
export const TEAK = createTextured('Teak', 'wood', ['#5C2F13', '#AC6C38']);
export const OAK = createTextured('Oak', 'wood', ['#926C45', '#CDAD82']);
export const BLACK_ASH = createTextured('Black ash', 'wood', ['#141312', '#35312D']);
export const CANE = createTextured('Cane', 'cane', ['#46301A', '#DFC08A']);
export const MARBLE = createTextured('Marble', 'marble', ['#55524F', '#F4F1EB']);

export const GREEN_WOOL = createTextured('Green wool', 'weave', ['#2A4A3A', '#5F8A70']);
export const BLUE_WOOL = createTextured('Blue wool', 'weave', ['#3D4E5C', '#6E8394']);
export const OCHRE_WOOL = createTextured('Ochre wool', 'weave', ['#94692C', '#C99F58']);
export const RUST_LINEN = createTextured('Rust linen', 'weave', ['#853A20', '#BD6842']);
export const OAT_LINEN = createTextured('Oat linen', 'weave', ['#96856B', '#CFC0A6']);
export const SAGE_LINEN = createTextured('Sage linen', 'weave', ['#6F7D63', '#9DAA8E']);
export const WHITE_COTTON = createTextured('White cotton', 'weave', ['#DAD5CB', '#F2EFE8']);
export const HONEY_BOUCLE = createTextured('Honey bouclé', 'boucle', ['#8F6A38', '#CFA869']);
export const JUTE = createTextured('Jute', 'boucle', ['#7A5A32', '#CDAA72']);
export const DARK_JUTE = createTextured('Dark jute', 'boucle', ['#241F1B', '#584C40']);
export const SOIL = createTextured('Soil', 'boucle', ['#120C08', '#3E2D20']);
export const TRELLIS_WOOL = createTextured('Trellis wool', 'trellis', ['#96452A', '#F0E2C8']);
export const RUST_VELVET = createTextured('Rust velvet', 'velvet', ['#77341F', '#9E4F33']);
export const NAVY_VELVET = createTextured('Navy velvet', 'velvet', ['#1B2C40', '#324C68']);
export const COGNAC_LEATHER = createTextured('Cognac leather', 'leather', ['#733814', '#A8622C']);

export const TERRACOTTA = createTextured('Terracotta', 'clay', ['#9A573A', '#B87654']);
export const STONEWARE = createTextured('Stoneware', 'clay', ['#A5967C', '#CBBFA8']);
export const DARK_STONEWARE = createTextured('Dark stoneware', 'clay', ['#23211F', '#47423C']);

export const BRASS: Material = { name: 'Brass', color: '#D2A95C', roughness: 0.32, metalness: 1 };
export const BLACK_STEEL: Material = { name: 'Black steel', color: '#1F1E1D', roughness: 0.45 };
export const MIRROR: Material = {
  name: 'Mirror',
  color: '#DCE6E8',
  roughness: 0.06,
  metalness: 0.65,
};
export const SAGE_PAINT: Material = { name: 'Sage paint', color: '#71826A', roughness: 0.5 };
export const CORAL_ENAMEL: Material = { name: 'Coral enamel', color: '#B8502F', roughness: 0.22 };
export const PAPER: Material = { name: 'Paper', color: '#E6DECD', roughness: 0.9 };
export const LEAF: Material = {
  ...createTextured('Leaf', 'leather', ['#1F4420', '#4A7A35']),
  isDoubleSided: true,
};
export const SHADE_LINEN: Material = {
  ...createTextured('Shade linen', 'weave', ['#A8926C', '#D8C6A4']),
  emissiveColor: '#48341A',
  isDoubleSided: true,
};

export const BOOK_CLOTHS: readonly Material[] = [
  '#A34E30',
  '#2F4558',
  '#DCD2BD',
  '#4E6650',
  '#C8983F',
  '#3A3532',
].map((color, index) => ({ name: `Book cloth ${index + 1}`, color, roughness: 0.8 }));

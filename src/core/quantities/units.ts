import { endOf, wordAt, wordTable } from './scan';

/**
 * `package` is something bought in a size (a tin), `piece` is counted or guessed (a clove, a pinch),
 * and `condition` describes the food without measuring it (2%, 40 °C).
 */
export type UnitKind = 'weight' | 'volume' | 'package' | 'piece' | 'length' | 'condition';

export interface Unit {
  start: number;
  end: number;
  kind: UnitKind;
}

// English, then French, German, Spanish, Italian, Portuguese and Dutch.
const UNIT_WORDS = wordTable<UnitKind>([
  [
    'weight',
    `g gr grs gm gms gram grams gramme grammes kg kgs kilo kilos kilogram kilograms mg dag oz ozs ounce ounces lb lbs
    pound pounds kilogramme kilogrammes livre livres gramm kilogramm pfund gramo gramos kilogramo kilogramos libra
    libras onza onzas grammo grammi chilo etto etti grama gramas quilo quilos pond ons`,
  ],
  [
    'volume',
    `ml mls cl dl l lt ltr cc litre litres liter liters millilitre millilitres milliliter milliliters c cup cups cupful
    cupfuls teacup teacups t ts tsp tsps teasp teaspoon teaspoons teaspoonful teaspoonfuls tb tbs tbl tbls tbsp tbsps
    tblsp tablespoon tablespoons tablespoonful tablespoonfuls dsp dessertspoon dessertspoons spoon spoons spoonful
    spoonfuls floz pt pts pint pints qt qts quart quarts gal gallon gallons gill gills glass glasses mug mugs stick
    sticks shot shots jigger jiggers
    càs càc cs cuil cuill cuillère cuillères cuillerée cuillerées tasse tasses verre verres bol bols louche louches
    el tl esslöffel eßlöffel teelöffel löffel tassen
    litro litros mililitros taza tazas cucharada cucharadas cucharadita cucharaditas cda cdas cdta cdtas cdita vaso vasos
    litri cucchiaio cucchiai cucchiaino cucchiaini tazza tazze tazzina bicchiere bicchieri mestolo mestoli
    xícara xícaras chávena chávenas colher colheres copo copos
    eetlepel eetlepels theelepel theelepels koffielepel kl kop kopje kopjes`,
  ],
  [
    'package',
    `can cans tin tins jar jars bottle bottles box boxes bag bags carton cartons container containers tub tubs tube
    tubes pot pots pack packs packet packets package packages pkg pkgs pkt sachet sachets envelope envelopes pouch
    pouches punnet punnets block blocks bar bars
    boîte boîtes bocal bocaux bouteille bouteilles paquet paquets brique briques barquette tablette
    dose dosen glas gläser flasche flaschen packung packungen päckchen pck pkt becher beutel tüte tafel
    lata latas bote botes botella botellas paquete paquetes sobre sobres frasco frascos
    lattina lattine barattolo barattoli bustina bustine confezione confezioni vasetto vasetti scatola bottiglia
    pacote pacotes caixa caixas caixinha garrafa saqueta
    blik blikken blikje blikjes pak pakken pakje pakjes zak zakje zakjes potje fles bakje`,
  ],
  [
    'piece',
    `pinch pinches dash dashes drop drops splash splashes handful handfuls knob knobs clove cloves slice slices piece
    pieces pc pcs sprig sprigs bunch bunches head heads stalk stalks rib ribs sheet sheets strip strips rasher rashers
    cube cubes ear ears scoop scoops loaf loaves dozen
    pincée pincées gousse gousses tranche tranches brin brins botte bottes poignée poignées morceau morceaux feuille
    feuilles branche branches goutte gouttes douzaine
    prise prisen msp messerspitze zehe zehen scheibe scheiben bund stück stk zweig zweige stange stangen blatt blätter
    handvoll schuss spritzer tropfen würfel
    pizca pizcas diente dientes rebanada rebanadas loncha lonchas rodaja rodajas ramita ramitas manojo puñado hoja
    hojas trozo trozos chorrito gota gotas docena unidad unidades
    pizzico pizzichi spicchio spicchi fetta fette rametto rametti mazzetto ciuffo manciata foglia foglie pezzo pezzi
    pitada pitadas dente dentes fatia fatias ramo ramos maço punhado folha folhas pedaço dúzia unidade
    snuf snufje snufjes mespunt mespuntje teen tenen teentje teentjes plak plakken plakje plakjes takje takjes bos
    bosje scheut scheutje stuk stuks stukje blaadje blaadjes`,
  ],
  ['length', 'mm cm in ins inch inches centimetre centimetres centimeter centimeters pouce pouces zoll'],
  ['condition', 'percent proof degree degrees degrés grad grados gradi graus graden f count ct'],
]);

const LONG_SPOONS = [
  String.raw`fl(?:uid)?\.? ?(?:oz|ounces?)`,
  String.raw`c(?:uil\p{L}*)?\.? ?[àa]\.? ?(?:soupe|caf[ée]|th[ée]|s|c)`,
  String.raw`(?:colher(?:es)?|x[íi]caras?) (?:de (?:sopa|ch[áa]|caf[ée]|sobremesa)|\((?:de )?(?:sopa|ch[áa]|caf[ée])\))`,
];
const LONG_SPOON = new RegExp(
  String.raw`(?:${LONG_SPOONS.join('|').replaceAll(' ', '\\s')})(?!\p{L})`,
  'iuy',
);
const SIGNS: Record<string, UnitKind | undefined> = {
  '%': 'condition',
  '°': 'condition',
  º: 'condition',
  '"': 'length',
  '”': 'length',
  '″': 'length',
};

/** The unit that starts exactly at `start`: "tbsp", "fl oz", "c. à soupe", "%". */
export function unitAt(text: string, start: number): Unit | null {
  const signKind = SIGNS[text.charAt(start)];
  if (signKind) return { start, end: start + 1, kind: signKind };
  const spoonEnd = endOf(LONG_SPOON, text, start);
  if (spoonEnd !== null) return { start, end: spoonEnd, kind: 'volume' };
  const word = wordAt(text, start);
  const kind = UNIT_WORDS.get(word);
  return kind ? { start, end: start + word.length, kind } : null;
}

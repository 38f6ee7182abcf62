import type { Translation } from '../translation';

export const coordinates: Translation<'coordinates'> = {
  empty: 'En koordinat saknas.',
  unknownText: 'Här finns bokstäver eller tecken som inte hör till en koordinat.',
  malformedValue: 'Det här är inte en koordinat. Skriv till exempel 59,85396 eller 59°51′14″.',
  malformedPair: 'Det här är inte två koordinater. Skriv till exempel 59,85396; 13,81062.',
  singleValue: 'Det här är bara en koordinat. En position behöver både nord och öst.',
  ambiguous: 'Det här kan läsas på flera sätt. Sätt ett semikolon mellan de två koordinaterna.',
  latitudeRange: 'Latituden måste vara mellan −90 och 90.',
  longitudeRange: 'Longituden måste vara mellan −180 och 180.',
  minutesRange: 'Minuter och sekunder måste vara under 60.',
  signWithLetter: 'Använd minustecken eller väderstreck, inte båda.',
  sameAxis: 'Båda koordinaterna har samma riktning. En ska vara nord och en öst.',
  wrongAxis: 'Nord och öst verkar ha bytt plats.',
  mixedSystems: 'Ett värde är i grader och det andra i meter. Använd samma system för båda.',
  gridNeedsPair: 'Värdet är i meter. Klistra in nord och öst tillsammans för SWEREF 99 TM.',
  gridRange: 'Det här är inte SWEREF 99 TM i Sverige, där nord har sju siffror och öst sex.',
  rt90: 'Det här ser ut som RT 90, som inte stöds. Använd SWEREF 99 TM eller WGS 84.',
  localSweref:
    'Det här ser ut som en lokal SWEREF 99-zon, som inte stöds. Använd SWEREF 99 TM eller WGS 84.',
  otherSystem: 'Det här koordinatsystemet stöds inte. Använd SWEREF 99 TM eller WGS 84.',
};

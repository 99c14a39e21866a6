import type { Chance } from './chance';

export const CLUBS: [code: string, name: string, color: string][] = [
  ['POR', 'Porto Navigators', '#2F6FE0'],
  ['KRA', 'Kraków Dragons', '#B5306B'],
  ['GOT', 'Gothenburg Gales', '#1E9E5A'],
  ['TRI', 'Trieste Bora', '#E07B1A'],
  ['BGN', 'Bergen Rain', '#5B7C99'],
  ['BRN', 'Brno Forge', '#7A4A21'],
  ['CAD', 'Cádiz Corsairs', '#E3B505'],
  ['COR', 'Cork Herons', '#166534'],
  ['DRE', 'Dresden Regents', '#2B303B'],
  ['GEN', 'Geneva Summit', '#D93A3A'],
  ['GHE', 'Ghent Weavers', '#4B3FA6'],
  ['GRA', 'Graz Ibex', '#6B8E23'],
  ['IZM', 'Izmir Pelicans', '#0F8B8D'],
  ['NAN', 'Nantes Voyagers', '#9B59E0'],
  ['PAT', 'Patras Tritons', '#38A9E0'],
  ['PLO', 'Plovdiv Chariots', '#8C1C2E'],
  ['RIJ', 'Rijeka Anchors', '#16357A'],
  ['TAM', 'Tampere Aurora', '#2CC4A0'],
  ['TIM', 'Timișoara Lanterns', '#EC6FA0'],
  ['UTR', 'Utrecht Bells', '#B8975A'],
];

/** First names, then surnames, that go together. An underscore stands for a space. */
const NAMES_BY_LANGUAGE: [first: string, last: string][] = [
  [
    'Álvaro Iker Adrián Héctor Unai Rubén Gonzalo Íñigo',
    'Belmonte Carrascal Olmedo Quintanar Zubiri Arrieta Peñalver Escribano Montalbán Urrutia Cifuentes Barrena Lozoya Robledo Galdós Tejedor Valcárcel Sotelo Maroto Ibarrola',
  ],
  [
    'Matteo Lorenzo Davide Tommaso Edoardo Niccolò Pietro Elia',
    'Bellandi Castoldi Venier Zanardi Ferrante Lombardelli Orsini Pellizzari De_Santi Malaspina Rovelli Scarpa Tiraboschi Vianello Gualtieri Cattaneo Bonomi Salvetti Corsini Marangon',
  ],
  [
    'Théo Bastien Maël Corentin Loïc Aurélien Rémi Gaspard',
    'Delacour Marchal Vasseur Le_Goff Charpentier Roussel Bellanger Fauvel Perrault Lavigne Courtois Sarré Diabira Maréchal Aubertin Cissokho Thévenin Guillory Besnard Keïta',
  ],
  [
    'Jonas Lennart Moritz Florian Til Jannik Korbinian Sören',
    'Achterberg Brückner Eichhorn Falkenrath Grünwald Hollweg Kessler Lindemann Morgenroth Neuhaus Osterloh Pfeiffer Reinholt Steinacker Tiedemann Uhlig Vogler Wendt Ziegler Amoako',
  ],
  [
    'Vuk Lazar Uroš Dušan Ognjen Strahinja Relja Veljko',
    'Brestovac Crnobrnja Đurašković Gavranić Jelovac Kolundžić Lazarac Mrkalj Obrenić Pantelinac Rakonjac Stanivuk Šumarac Tešanović Vidaković Zečar Žarković Borovčanin Ćirjak Dragaš',
  ],
  [
    'Rokas Matas Dovydas Ignas Tautvydas Žygimantas Nojus Kęstas',
    'Kairelis Baltrūnas Daugirdas Gervė Jasiulis Kubilius Liepa Mažeika Norvaiša Petrošius Rimkus Šilinis Tamulis Urbelis Vaitiekus Žvirblis Alksnis Budrys Stonkus Varnelis',
  ],
  [
    'Stavros Alexis Fotis Iasonas Manolis Petros Orestis Lefteris',
    'Anagnostou Chalkias Drakos Fragoulis Galanakis Kalogeras Lambrinos Mavridis Nikolaou Palaiologos Roussakis Sarantis Triantis Valsamis Xenakis Zervas Kontaxis Doukas Liakos Stamatelos',
  ],
  [
    'Kerem Emre Barış Çağan Tolga Yiğit Ozan Sarp',
    'Akıncı Başaran Çakıroğlu Demirsoy Erdoğdu Gökmen Işıklı Karabulut Kılıçer Özdoğan Sarıgül Şentürk Taşkın Uzunoğlu Yalçınkaya Altınay Bozkır Güngör Tunalı Yıldıran',
  ],
  [
    'Michał Kacper Wojciech Szymon Paweł Bartosz Tymon Igor',
    'Zielak Wrona Białek Czerwiec Dąbek Gołąb Jastrzębski Kruk Lisiecki Mróz Niedziela Orzeł Pająk Rogala Sikora Śliwa Tarnowski Wilczek Żuraw Kołodziej',
  ],
  [
    'Erik Viktor Emil Måns Joakim Sindre Asger Bjørn',
    'Lindqvist Kvist Solberg Åkerlund Bjørnstad Dahlgren Ekström Fjeldstad Hagelund Isaksen Kjærgaard Lövgren Munkholm Nordahl Østby Rydell Sandvik Thorsrud Vestergaard Wallin',
  ],
  [
    'Tiago Nuno Duarte Gonçalo João Afonso Vasco Simão',
    'Valadim Serrano Barreto Alvarenga Brandão Carvalhal Damásio Esteves Falcão Gouveia Lacerda Magalhães Noronha Pimentel Quaresma Rebelo Sequeira Teixeira Varela Semedo',
  ],
  [
    'Matěj Ondřej Vojtěch Šimon Radim Kryštof Marek Štěpán',
    'Hrubý Sokol Beránek Čermák Doležal Holub Jelínek Kratochvíl Lacina Mareš Nedvěd Pokorný Růžička Skála Šťastný Tichý Vlček Zeman Kolář Straka',
  ],
  [
    'Daan Sem Joris Wout Thijs Ruben Maarten Stijn',
    'Van_Aalst De_Ruiter Boomsma Claessens Dijkhuis Goossens Hoekstra Kuipers Lemmens Meulendijk Oosterhuis Peeters Roelofs Schouten Terpstra Verhulst Wijnberg Zandstra Ten_Brink Pinas',
  ],
  [
    'Áron Bence Levente Máté Zsombor Gergő Botond Csaba',
    'Halász Bakos Csontos Erdélyi Fekete Gombos Hegedűs Juhász Kertész Lantos Mészáros Nyári Pásztor Rácz Sipos Szalai Takács Vadász Zentai Bognár',
  ],
  [
    'Callum Declan Jamal Owen Tyrese Rhys Cian Marcus',
    'Okeke Obiora Ashworth Blackwood Carmody Dunmore Ellery Fairclough Gallacher Hartigan Kinsella Lockhart Merriman Pemberton Quigley Redfern Stanhope Thackeray Whitlock Adeyemi',
  ],
  [
    'Eero Aleksi Veeti Onni Joonas Tuomas Rasmus Väinö',
    'Aaltonen Haapala Järvelä Kivimäki Lehtovaara Myllylä Niemelä Ojala Peltola Rautio Saarela Tervonen Vuorinen Ylitalo Kallas Rebane Ilves Koppel Sepp Tammik',
  ],
  [
    'Žiga Nejc Tilen Lovro Jure Domen Roko Tin',
    'Petrač Bizjak Cerar Dolinar Golob Hribar Jereb Kastelic Lesjak Medved Oblak Pirc Rozman Strnad Turk Vidmar Zupan Barišić Grgurić Matulić',
  ],
];

/** Names that try a search box and a narrow label, so every season has them among its starters. */
export const AWKWARD_NAMES = [
  'Kerem Aydın',
  "Sean O'Rourke",
  'Jean-Baptiste Villeneuve-Delacroix',
  'Niccolò D’Amato',
];

const words = (list: string): string[] => list.split(' ').map((word) => word.replace('_', ' '));

/** Names without a repeat. A surname comes back only once all have been used. */
export function* freshNames(chance: Chance): Generator<string, never> {
  const families = NAMES_BY_LANGUAGE.flatMap(([first, last]) =>
    words(last).map((surname) => ({ surname, firstNames: words(first) })),
  );
  const anyFirstName = NAMES_BY_LANGUAGE.flatMap(([first]) => words(first));
  const taken = new Set<string>();
  for (;;) {
    for (const { surname, firstNames } of chance.shuffled(families)) {
      let name = `${chance.pick(firstNames)} ${surname}`;
      while (taken.has(name)) name = `${chance.pick(anyFirstName)} ${surname}`;
      taken.add(name);
      yield name;
    }
  }
}

import { wordSet } from '../words';

// Each list runs English, French, German, Spanish, Italian, Portuguese, Dutch. None needs to be complete:
// a word adds weight to a line, and the line's shape and neighbours decide the rest.

export const COOKING_VERBS = wordSet(`
  add adjust allow arrange assemble bake baste beat blanch blend blitz boil braise break bring broil brush check chill
  chop clean coat combine continue cook cool cover crack crumble crush cut decorate deglaze dice dip discard dissolve
  divide drain dredge drizzle drop dump dust enjoy fill finish flatten flip fluff fold form freeze fry garnish grate
  grease grill grind halve heat insert keep knead ladle lay layer leave let lift line lower make marinate mash measure
  melt microwave mince mix pat peel pierce place poach pop pour preheat prepare press process pulse push put reduce
  refrigerate reheat remove repeat reserve rest return rinse roast roll rub sauté scatter scoop scrape sear season
  serve set shake shape shred sieve sift simmer skim slice soak soften spoon spray spread sprinkle squeeze stand start
  steam stir store strain stuff take taste throw tip toast top toss transfer trim turn use wait wash whip whisk wrap
  ajouter ajoutez arroser arrosez battre battez beurrer beurrez chauffer chauffez couper coupez couvrir couvrez cuire
  déposer déposez disposer disposez égoutter égouttez émincer émincez enfourner enfournez éplucher épluchez étaler
  étalez faire faites fouetter fouettez hacher hachez incorporer incorporez laisser laissez laver lavez mélanger
  mélangez mettre mettez mixer mixez peler pelez porter portez préchauffer préchauffez remuer remuez réserver réservez
  retirer retirez saler salez saupoudrer saupoudrez servir servez verser versez
  abgießen abschmecken anbraten anrichten aufkochen backen bestreuen braten dazugeben dünsten erhitzen garen geben
  hacken hinzufügen kneten kochen köcheln lassen mischen pürieren rühren schälen schlagen schneiden servieren
  unterheben unterrühren vermengen vermischen verrühren verteilen vorheizen waschen würfeln würzen zugeben
  agrega agregar añade añadir añadimos bate batir calienta calentar cocer cocina cocinar coloca colocar corta cortar
  cortamos cuece deja dejar dejamos echa echar fríe freír hervir hornea hornear incorpora incorporar lava lavar mezcla
  mezclar mezclamos pela pelar pica picar pon poner ponemos precalienta precalentar retira retirar sirve sofríe
  tritura vierte
  aggiungere aggiungete aggiungi cuocere cuocete cuoci fate frullare impastare infornare infornate lasciare lasciate
  lascia lavare mescolare mescolate mescola mettere mettete metti montare scaldare scaldate scolare scolate servire
  servite stendere tagliare tagliate taglia tritare tritate unire unite unisci versare versate versa
  acrescente adicione aqueça asse bata coloque corte cozinhe deixe descasque despeje frite junte leve mexa misture
  pique preaqueça refogue retire sirva tempere transfira unte
  bak bestrooi breng dek doe giet hak klop kneed kook laat leg meng pel roer schep schil serveer smelt snij snijd
  snipper verdeel verhit verwarm voeg zet`);

/** Words that open an instruction ahead of its verb. */
export const STEP_OPENERS = wordSet(`
  after afterwards before carefully finally first gently gradually if in meanwhile next now once slowly then using when
  while dans ensuite enfin pendant puis quand anschließend danach dann den die das inzwischen nun cuando después en
  luego mientras infine intanto nel poi quando depois em enquanto numa daarna ondertussen vervolgens`);

/** Tools, heat and time: what steps speak of, and ingredients seldom do. */
export const METHOD_WORDS = wordSet(`
  oven pan saucepan skillet pot bowl tray dish lid fridge refrigerator blender mixture batter until minute minutes min
  mins hour hours seconds degrees together aside four poêle casserole saladier feu jusqu heure ofen backofen pfanne
  topf schüssel minuten stunde grad horno sartén olla cazuela fuego minutos hasta forno padella pentola ciotola fuoco
  minuti panela tigela fogo até koekenpan kom vuur graden minutter minuter minut`);

export const FOODS = wordSet(`
  almond anchovy apple avocado bacon banana basil bay bean beef beer berries bread breadcrumb broccoli broth butter
  buttermilk cabbage caper cardamom carrot cayenne celery cheddar cheese chicken chickpea chile chili chilies chilli
  chillies chive chocolate cilantro cinnamon clove cocoa coconut coffee coriander corn cornstarch cream cucumber cumin
  dill egg eggplant essence extract feta fish flake flour fruit garlic ghee ginger ham herb honey ice jam juice ketchup lamb
  lard leaves leek lemon lentil lettuce lime margarine mayo mayonnaise meat milk mint mozzarella mushroom mustard
  noodle nut nutmeg oat oil olive onion orange oregano paprika parmesan parsley pasta pea peanut pecan pepper pork
  potato potatoes powder prawn pumpkin raisin rice rosemary sage salmon salsa salt sausage scallion seed sesame
  shallot shrimp soda soy spice spinach spray sprinkles stock sugar syrup thyme tofu tomato tomatoes tortilla tuna
  turmeric vanilla vinegar walnut water wine yeast yoghurt yogurt yolk zest zucchini
  ail basilic beurre cannelle carotte chocolat citron crème eau farine fromage huile lait laurier levure moutarde
  muscade oeuf oignon persil poivre pomme poulet riz sel sucre thym tomate vanille vin vinaigre
  basilikum ei eier essig hefe kartoffeln käse knoblauch mehl milch muskat muskatnuss öl olivenöl petersilie pfeffer
  puderzucker sahne salz schnittlauch senf wasser zimt zitrone zucker zwiebel zwiebeln
  aceite agua ajo arroz azúcar canela cebolla harina huevo leche limón mantequilla patata perejil pimienta pollo queso
  sal vinagre aceto acqua aglio basilico burro cipolla farina latte limone olio parmigiano pepe pomodori prezzemolo
  sale uova uovo zucchero açúcar alho azeite cebola farinha leite manteiga óleo ovo pimenta queijo
  azijn bloem boter eieren kaas kaneel knoflook melk olie olijfolie peper peterselie suiker ui zout
  smör smør olja olje peppar peber sól pieprz olej só bors`);

/** Words that only an ingredient's line adds to a name. */
export const INGREDIENT_REMARKS = wordSet(`
  optional taste needed fresh freshly dried ground chopped sliced diced minced grated shredded crushed melted softened
  beaten peeled toasted cooked frozen divided finely thinly roughly extra pinch dash splash handful sprig bunch few
  some little serving frying dusting greasing facultatif pincée frais haché moulu râpé quelques etwas prise frisch
  gehackt gemahlen gerieben belieben evtl gusto pizca picado rallado opcional pizzico qb grattugiato tritato gosto
  pitada snufje scheutje smaak verse optioneel`);

/** Parts of a dish, which name the sections of a list. */
export const DISH_PARTS = wordSet(`
  assembly base batter brine cake coating crumble crust decoration dough dressing filling frosting ganache garnish
  garnishes glaze gravy icing layer marinade meatballs mixture pastry rub salad sauce seasoning seasonings slaw sponge
  streusel topping toppings vinaigrette décor farce garniture glaçage pâte sirop belag boden füllung guss soße teig
  aliño cobertura masa relleno farcitura impasto ripieno calda massa molho recheio bodem deeg saus vulling`);

/** Kinds of dish, which titles name. */
export const DISHES = wordSet(`
  bars biscuits bowl bread brownies buns burger burgers cake casserole cheesecake chili chowder cookies cupcakes curry
  dip loaf muffins pancakes pasta pie pizza pudding risotto rolls salad sandwich sauce scones smoothie soup stew tacos
  tart gâteau gratin salade soupe tarte auflauf kuchen salat suppe ensalada sopa tarta insalata torta zuppa bolo
  salada soep taart`);

/** Words that cannot end a line of a recipe, so that the next line must go on from them. */
export const JOINING_WORDS = wordSet(`
  a an and about at by for from into of or plus the to until with au aux avec dans de des du et ou pour der dem den
  für oder und con del el para y di il per com em uma het met van voor`);

/** The writer speaking of themself, as headnotes and comments do. */
export const PERSONAL_WORDS = wordSet(`
  my me our love loved favorite favourite recipe recipes thanks thank blog post amazing family husband kids was
  recette merci ich rezept danke receta gracias ricetta grazie receita obrigada ik recept`);

/** Foods that are listed without an amount, and never name a section. */
export const STAPLES = wordSet(`
  salt pepper oil water spray taste sel poivre huile eau salz pfeffer öl olivenöl wasser sal pimienta aceite agua sale
  pepe olio acqua pimenta azeite zout peper olie olijfolie`);

export const TOOLS = wordSet(`
  board brush cutter foil grater jar jars knife masher mixer paper processor rack scale sheet spatula spoon stone
  thermometer tin tins tongs whisk wok`);

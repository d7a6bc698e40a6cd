import { phraseSet } from '../words';

// Each list runs English; French, German, Spanish; Italian, Portuguese, Dutch; then other languages.

export const INGREDIENT_HEADINGS = phraseSet(`
  ingredients, ingredient, ingredient list, ingredients list, list of ingredients, what you need
  what you'll need, what you will need, you need, you'll need, you will need, shopping list
  ingrédients, il vous faut, zutaten, zutatenliste, du brauchst, das brauchst du, man nehme, ingredientes
  necesitas, ingredienti, occorrente, você vai precisar, ingrediënten, dit heb je nodig, wat heb je nodig
  benodigdheden, boodschappen
  ingredienser, ainekset, składniki, suroviny, ingredience, hozzávalók, ingrediente, sastojci, sestavine
  malzemeler, υλικά, συστατικά, ингредиенты, інгредієнти, продукты, bahan, 材料, 재료`);

export const STEP_HEADINGS = phraseSet(`
  instructions, instruction, directions, direction, method, steps, preparation, procedure, process
  step by step, step by step instructions, cooking instructions, cooking directions, cooking method
  preparation method, preparation steps, how to make, how to make it, how to cook, how to prepare, how to
  what to do, make it, let's cook
  préparation, étapes, réalisation, marche à suivre, étapes de préparation, zubereitung, anleitung
  anleitungen, anweisungen, arbeitsschritte, schritte, so geht's, so gehts, und so wird's gemacht, so wird's gemacht
  preparación, elaboración, instrucciones, pasos, pasos a seguir, paso a paso, procedimiento, cómo hacer
  cómo preparar, modo de preparación
  preparazione, procedimento, istruzioni, come preparare, come fare, modo de preparo, modo de fazer, preparo
  preparação, modo de preparação, instruções, passo a passo, como fazer, confeção, bereiding, bereidingswijze
  bereiden, voorbereiden, werkwijze, instructies, stappen, aan de slag, zo maak je, zo maak je het
  gör så här, så gör du, instruktioner, tillagning, fremgangsmåde, fremgangsmåte, framgangsmåte, slik gjør du
  sådan gør du, ohje, valmistus, valmistusohje, przygotowanie, sposób przygotowania, wykonanie, postup
  postup přípravy, příprava, elkészítés, elkészítése, mod de preparare, preparare, priprema, priprava, postopek
  hazırlanışı, yapılışı, εκτέλεση, οδηγίες, μέθοδος εκτέλεσης, приготовление, способ приготовления
  приготування, cara membuat, 作り方, 做法`);

/** What follows these belongs to the recipe, but to neither list. */
export const NOTE_HEADINGS = phraseSet(`
  notes, note, recipe notes, cook's notes, cook's note, chef's notes, chef's note, tips, tip, recipe tips
  recipe tip, top tip, cook's tip, chef's tip, expert tips, hints, variations, variation, substitutions, storage
  make ahead, do ahead, serving suggestions, serve with, equipment, special equipment, tools, utensils, description
  about, information, additional information, good to know, ps, nb
  remarques, remarque, conseils, conseil, astuces, astuce, ustensiles, matériel, notizen, hinweise, hinweis
  tipps, tipp, anmerkungen, utensilien, zubehör, notas, nota, consejos, consejo, trucos, utensilios
  consigli, consiglio, conservazione, strumenti, dicas, dica, observações, notities, opmerkingen, keukenspullen
  variatietip, bewaartip, noter, uwagi, wskazówki, poznámky, megjegyzés, συμβουλές, советы`);

/** What follows these belongs to the page. */
export const PAGE_HEADINGS = phraseSet(`
  nutrition, nutrition facts, nutrition information, nutrition info, nutritional information, nutritional info
  nutritional facts, nutritional value, nutritional values, per serving, amount per serving, comments, reviews
  leave a reply, leave a comment, leave a review, reader interactions, related, related recipes, related posts
  more recipes, similar recipes, you may also like, you might also like, recommended products, read next, tags
  categories, frequently asked questions, faq, faqs, video, recipe video, did you make this, tried this recipe
  rate this recipe, about the author, contribution, contributors, contributor, credits, post navigation
  valeurs nutritionnelles, informations nutritionnelles, commentaires, avis, vous aimerez aussi, nährwerte
  nährwert, pro portion, kommentare, ähnliche rezepte, weitere rezepte, schlagwörter, información nutricional
  comentarios, recetas relacionadas, más recetas, etiquetas
  valori nutrizionali, commenti, ricette correlate, informação nutricional, comentários, mais receitas
  voedingswaarde, voedingswaarden, voedingswaardes, reacties, meer recepten, gerelateerde recepten
  näringsvärde, næringsinnhold, kommentarer, komentarze, wartości odżywcze, címkék`);

/** Openings of a heading within a list, as in "For the sauce". */
export const SECTION_OPENINGS = phraseSet(`
  for, to make, to serve, to garnish, to finish, to decorate, to assemble, make the, making the, pour la, pour le
  pour les, pour l, für, außerdem, para, per la, per il, per i, per le, per l, per lo, voor, til, till, do`);

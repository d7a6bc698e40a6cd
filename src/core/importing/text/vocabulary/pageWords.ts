import { phraseSet, wordSet } from '../words';

/** A line made of these alone is a button or a label. In a sentence they mean nothing ("save the rind"). */
export const CONTROL_WORDS = wordSet(`
  print pin save saved share rate rated rating ratings review reviews vote votes star stars comment comments reply
  jump skip content menu search home login log sign submit close next previous back top more less read see show hide
  view all add added copy copied link email mail tweet recipe recipes video watch photo photos image images scale
  units unit us customary metric imperial original convert cups grams x cook mode shopping list cart basket
  favorites favourites shop buy get ingredients deselect select follow yet ad gallery card collection planner nutritional
  information timer
  imprimer partager noter enregistrer ajouter recette recettes liste courses voir drucken teilen speichern merken
  bewerten bewertungen rezept rezepte einkaufsliste imprimir compartir guardar valorar receta recetas votos
  stampa condividi salva ricetta ricette voti compartilhar compartilhe salvar receita receitas
  printen afdrukken delen deel bewaar bewaren opslaan recept recepten boodschappenlijst stemmen toevoegen
  skriv ut udskriv spara lagre gem recept oppskrift oppskriften opskrift inköpslista handleliste indkøbsseddel drukuj
  udostępnij nyomtatás bevásárlólista lista spesa compra compras`);

/** Grammar that may stand between control words. */
export const FILLER_WORDS = wordSet(`
  a the this it to of on in up my your from and or no now la le les de à ma cette zur zum auf die das der el esta
  mi il della dit het aan op je till til i`);

/** One of these anywhere shows that the page is speaking, and not the recipe. */
export const PAGE_WORDS = wordSet(`
  advertisement advertising sponsored affiliate newsletter subscribe unsubscribe inbox copyright privacy javascript
  instagram facebook pinterest twitter whatsapp tiktok youtube amazon instacart hashtag getty stylist styling
  photograph photography publicité anzeige werbung datenschutz publicidad pubblicità publicidade patrocínio advertentie
  nieuwsbrief annons annonse reklama`);

/** Openings of lines that describe the page, address its reader, or head an e-mail. */
export const PAGE_OPENINGS = phraseSet(`
  author, recipe by, written by, posted by, posted on, posted in, published, updated, last updated, filed under
  course, cuisine, category, keyword, keywords, difficulty, skill level, diet, photo, photo credit, image credit
  cook mode, prevent your screen, keep screen awake, keep the screen, jump to, skip to, click here, tap here
  did you make, did you try, have you tried, have you made, tried this, made this recipe, like this recipe
  love this recipe, let us know, let me know, tag me, tag us, follow me, follow us, follow for, link in bio
  save this, share this, double tap, all rights reserved, this post, view this post, a post shared
  sent from my, forwarded message, original message, begin forwarded message, serving size
  aller au contenu, zum inhalt, saltar al contenido, vai al contenuto, pular para, ga naar, scherm aanhouden
  auteur, difficulté, autor, schwierigkeit, foto, dificultad, tipo de receta, autore, difficoltà, dificuldade`);

export const NUTRIENTS = wordSet(`
  calories calorie kcal kj cal energy fat saturates saturated carbs carbohydrate carbohydrates protein fiber fibre
  sodium cholesterol potassium calcium vitamin sugars énergie lipides glucides protéines kalorien energie fett
  eiweiß kohlenhydrate calorías grasas proteínas grassi proteine carboidrati calorieën eiwit koolhydraten`);

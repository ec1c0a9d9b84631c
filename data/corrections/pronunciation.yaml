# Words that are sung otherwise than the lexicon and the rules would have them.
# Model-written, with the syllables of the printed notation as a witness. See docs/text.md.

everywhere:
  # Verbs that the lexicon lacks, or reads as a noun or a foreign name.
  হল: holo
  এল: elo
  দিল: dilo
  নিল: nilo
  দেব: debo
  দিব: dibo
  নিব: nibo
  পাব: pabo
  গাব: gabo
  কব: kobo
  রব: robo
  লব: lobo
  কর: koro
  চল: cholo
  ধর: dhoro
  ভর: bhoro
  এস: eso
  জান: jano
  চাহ: chaho
  শুন: shuno
  শোন: shono
  দেখ: dekho
  ফেল: phelo
  রাখ: rakho
  থাক: thako
  জাগ: jago
  আন: ano
  গাঁথ: gantho
  রহিল: rohilo
  আইল: ailo
  হইল: hoilo
  হাসিব: hasibo
  আনিছ: anichho
  বাঁধব: bandhbo
  পরব: porbo
  সরব: sorbo
  করবি: korbi
  ভরল: bhorlo
  ফুরল: phurolo
  ছিঁড়ব: chhirbo
  ছিঁড়বে: chhirbe
  ছিঁড়তে: chhirte
  ভিড়ব: bhirbo
  ভিড়বি: bhirbi
  টুটল: tutlo
  টুটবে: tutbe
  মাগল: maglo
  মাঙব: mangbo
  লড়ব: lorbo
  ডরব: dorbo
  শোধব: shodhbo
  নারবে: narbe
  নয়কো: noyko

  # Sanskritic words that keep their last vowel.
  মম: momo
  নব: nobo
  চির: chiro
  হেন: heno
  নিজ: nijo
  মত: moto
  নম: nomo
  ক্ষম: khomo
  ভব: bhobo
  হত: hoto
  উদ্যত: udyoto
  রত: roto
  নত: noto
  প্রণত: pronoto
  প্রহত: prohoto
  আগত: agoto
  নিরত: niroto
  নিয়ত: niyoto
  অযুত: ojuto
  অমিত: omito
  অজিত: ojito
  উদিত: udito
  ত্বরিত: tworito
  রঞ্জিত: ronjito
  পীত: pito
  ভীত: bhito
  অপনীত: oponito
  অনাহত: onahoto
  পদানত: podanoto
  ভকত: bhokoto
  দ্রব: drobo
  নাহিক: nahiko
  তুঝ: tujho

  # Common words, so that the sample songbook reads well without the lexicon.
  কেন: keno
  যেন: jeno
  তব: tobo
  যত: joto
  তত: toto
  কত: koto
  এত: eto
  শত: shoto
  গেল: gelo
  সম: somo
  ঘন: ghono

  # Doubled words, which are sung evenly.
  ঝরঝর: jhorojhoro
  থরথর: thorothoro
  ছলছল: chholochholo
  ঢলঢল: dholodholo
  টলমল: tolomolo
  কলকল: kolokolo
  জরজর: jorojoro
  গরগর: gorogoro

  # Verse sounds a vowel that speech drops, or the other way about.
  কেমনে: kemone
  আপনার: aponar
  আপনারে: aponare
  আপনারই: aponari
  পুলকে: puloke
  অলকে: oloke
  অলসে: olose
  আলসে: alose
  তেমনি: temni
  কোনখানে: konkhane
  যেমনি: jemni
  পাপড়ি: papri
  ওড়না: orna
  আঁকড়ে: ankre

  # Nouns that the lexicon lacks. Their compounds and inflections follow them.
  নয়ন: noyon
  নয়ান: noyan
  ভয়: bhoy
  ধন: dhon
  গণ: gon
  ভিতর: bhitor
  গরব: gorob
  বিভব: bibhob
  ফাগুন: phagun
  বেদন: bedon
  মগন: mogon
  পবন: pobon
  শয়ন: shoyon
  বরন: boron
  বরণ: boron
  নিশীথ: nishith
  নিমেষ: nimesh
  বিদায়: biday
  প্রলয়: proloy
  নিবিড়: nibir
  ময়: moy
  পুরব: purob
  পূরব: purob
  বিভল: bibhol
  পিয়াল: piyal
  ভূতল: bhutol
  পিছল: pichhol
  শরত: shorot
  পুতলি: putoli
  একলি: ekoli
  বিতর: bitoro
  মন্তর: montor
  শাস্তর: shastor
  অন্তর: ontor
  সন্তরণ: sontoron
  ঝড়: jhor
  অলস: olos
  মদির: modir
  নিমগন: nimogon
  বাদর: bador

  # Words whose letters mislead.
  য়: 'y'
  উদ্বেল: udbel
  উদ্বোধন: udbodhon

songs:
  # A word that is spelled like a commoner one.
  s0032: { বিরাজ: birajo }
  s0104: { রব: rob }
  s0534: { বল: bolo }
  s0966: { থাক: thak }
  s1229: { দেব: deb }
  s1343: { বিরাজ: birajo }
  s1766: { বাস: baso }
  s1776: { বল: bolo }
  s2031: { ধর: dhor }
  s2210: { ফেল: phel }
  s2276: { ধর: dhor }

  # The tune holds a note on a vowel that speech drops.
  s0029:
    নির্বাণহীন: nirbanohin
    আলোকদীপ্ত: alokodipto
    তেমনি: temoni
  s0140:
    অন্তর: ontoro
    অন্তরতর: ontorotoro
    নির্মল: nirmolo
    উজ্জ্বল: ujjolo
    সুন্দর: sundoro
    নির্ভয়: nirbhoyo
    মঙ্গল: mongolo
    নিরলস: niroloso
    নিঃসংশয়: nissongshoyo
    সঞ্চার: soncharo
    সকল: sokolo
    চিত: chito
  s0143:
    কঠিন: kothino
    পাষাণসম: pashanosomo
    প্রেমসলিলধারে: premosolilodhare
    সুধাসাগরতীরে: sudhasagorotire
    বরষ: borosho
    দরশন: doroshono
  s0230:
    সংসারসুখ: songsarosukho
    জীবনস্বামী: jibonoswami
    পথ: potho
    আপন: apono
    অসীম: osimo
    আশিস: ashiso
  s0319:
    নূতন: nutono
    তেমনি: temoni
    যেমনি: jemoni
    আপনি: aponi
    নবীন: nobino
    মর্মরস্বরে: mormoroswore
  s0353:
    নিশীথ: nishitho
  s0459:
    শ্যামল: shyamolo
    ক্রন্দন: krondono
    বিফল: bipholo
  s0525:
    অমল: omolo
    ধবল: dhobolo
    মধুর: modhuro
    এমন: emono
    অরুণকিরণ: orunokirono
  s0575:
    চঞ্চল: choncholo
    অঞ্চলগন্ধে: onchologondhe
    মন্থর: monthoro
    মঞ্জুল: monjulo
    গুঞ্জনকল্লোল: gunjonokollol
    নয়নপল্লবে: noyonopollobe
    পরানবল্লভে: poranobollobhe
  s0685:
    নিখিল: nikhilo
    মিলনশতদলে: milonoshotodole
    অরূপ: orupo
    ভুবনতলে: bhubonotole
  s0738:
    অমল: omolo
    কমল: komolo
    তেমনি: temoni
    নিমগ্নচিত: nimognochito
    পূজাশতদল: pujashotodolo
    আপনি: aponi
    সংশয়: songshoyo
    পবন: pobono
  s0786:
    ভুবনমনোমোহিনী: bhubonomonomohini
    নির্মলসূর্যকরোজ্জ্বল: nirmolosurjokorojjolo
    জনকজননিজননী: jonokojononijononi
    নীলসিন্ধুজলধৌতচরণতল: nilosindhujolodhoutochoronotol
    শ্যামল: shyamolo
    শুভ্রতুষারকিরীটিনী: shubhrotusharokiritini
    প্রথম: prothomo
    প্রভাত: probhato
    উদয়: udoyo
    সামরব: samorobo
    জ্ঞানধর্ম: gyanodhormo
    চিরকল্যাণময়ী: chirokolyanomoyi
    দেশবিদেশে: deshobideshe
    পুণ্যপীযূষস্তন্যবাহিনী: punyopijushostonyobahini
  s0835:
    শিথিল: shithilo
    কাজলবিহীন: kajolobihino
    সজল: sojolo
    পথিকচরণে: pothikochorone
  s0856:
    গভীর: gobhiro
    আপনি: aponi
  s0926:
    মিলনরাতে: milonorate
  s0939:
    অশোকরক্তরাগে: oshokoroktorage
  s1007:
    অসীম: osimo
    কিরণ: kirono
    তপন: topono
    আলোক: aloko
    সকল: sokolo
    নিখিল: nikhilo
    হৃদয়মাঝে: hridoyomajhe
    মধুর: modhuro
    প্রেম: premo
  s1010:
    মন: mono
    নিশিদিন: nishidino
    হৃদয়রতন: hridoyorotono
    বন: bono
    কুসুম: kusumo
    শিশিরসলিলে: shishirosolile
  s1161:
    গভীর: gobhiro
    জীবন: jibono
    মন: mono
    প্রাণপ্রিয়: pranopriyo
    পরিজন: porijono
    সমীরণ: somirono
    অম্বর: omboro
    শ্যামশোভা: shyamoshobha
  s1181:
    পথ: potho
  s1201:
    অসীম: osimo
    কালসাগরে: kalosagore
    ভুবন: bhubono
    অমৃতভবন: omritobhobono
    হৃদয়মাঝে: hridoyomajhe
  s1256:
    অনিমেষ: onimesho
    জগতপানে: jogotopane
    হৃদয়: hridoyo
    আকাশ: akasho
  s1257:
    হারাধনগুলি: haradhonoguli
  s1529:
    পুণ্যপথ: punyopotho
  s1686:
    চঞ্চল: choncholo
    ম্লান: mlano
    নয়নকোণে: noyonokone
    প্রভাত: probhato
  s1797:
    উইশ: wish
    হুইস্কি: whisky
  s1969:
    চরণ: chorono
  s2113:
    মন: mono
    দিন: dino
    হৃদয়রতন: hridoyorotono
    বন: bono
    কুসুম: kusumo
    শিশিরসলিলে: shishirosolile
  s2164:
    পুত্রবর: putroboro
  s2259:
    মন: mono
    নিশিদিন: nishidino
    হৃদয়রতন: hridoyorotono
    বন: bono
    কুসুম: kusumo
    শিশিরসলিলে: shishirosolile

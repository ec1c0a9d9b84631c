# The songbook that the app shows when the real songs cannot be had, and the tests' fixture.
# These verses are model-written, not Tagore's, and their details are made up.

- id: sample01
  firstLine: অনেক দূরের নৌকা এল ভোরের ঘাটে
  category: প্রকৃতি
  subCategory: শরৎ
  tala: দাদরা
  raga: ভৈরবী
  composer: নমুনা সুরকার
  notationAuthor: প্রথম স্বরলিপিকার
  volumeNo: 3
  bengaliYear: 1321
  gregorianYear: 1914
  place: শান্তিনিকেতন
  poetAge: 53
  lyrics: |
    অনেক দূরের নৌকা এল ভোরের ঘাটে,
        কাশের ছায়া দুলছে একা খোলা মাঠে॥
    মাঝি তাহার নাম বলে না,   পালের দড়ি আর খোলে না,
        শিউলি নিয়ে বেলা যে তার অমনি কাটে॥

- id: sample02
  firstLine: আমার উঠোন জুড়ে বৃষ্টি নামে
  category: প্রকৃতি
  subCategory: বর্ষা
  tala: কাহারবা
  raga: দেশ
  composer: নমুনা সুরকার
  notationAuthor: প্রথম স্বরলিপিকার; দ্বিতীয় স্বরলিপিকার
  volumeNo: 12
  bengaliYear: 1332
  gregorianYear: 1925
  place: কলকাতা
  poetAge: 64
  lyrics: |
    আমার   উঠোন জুড়ে বৃষ্টি নামে,
           ভিজল চিঠি নীলচে খামে॥
    ওগো    কদমতলায় জল জমেছে,
           হাটের পথে ভিড় কমেছে—
                    গোরুর গাড়ি হঠাৎ থামে॥
    তবু     জানলা আমি রাখব খোলা,
           দেখব বাঁশের বনের দোলা
                    মেঘের ডাইনে, মেঘের বামে॥

- id: sample03
  firstLine: সোনার ধানে ভরল গোলা
  category: প্রকৃতি
  subCategory: হেমন্ত
  tala: দাদরা/খেমটা
  raga: বাউল
  composer: নমুনা সুরকার
  notationAuthor: দ্বিতীয় স্বরলিপিকার
  volumeNo: 3
  bengaliYear: 1312
  gregorianYear: 1905
  place: শিলাইদহ
  poetAge: 44
  lyrics: |
    সোনার ধানে ভরল গোলা, ঢেঁকির তালে গ্রাম জেগেছে।
    নতুন গুড়ের গন্ধ পেয়ে পাড়ায় পাড়ায় ধুম লেগেছে॥

- id: sample04
  firstLine: প্রদীপখানি রেখে গেলাম সিঁড়ির কোণে
  category: পূজা
  subCategory: প্রার্থনা
  tala: ঝাঁপতাল
  raga: ইমন
  composer: নমুনা সুরকার
  notationAuthor: প্রথম স্বরলিপিকার
  volumeNo: 27
  bengaliYear: 1321
  gregorianYear: 1914
  place: শান্তিনিকেতন
  poetAge: 52
  lyrics: |
    প্রদীপখানি রেখে গেলাম সিঁড়ির কোণে,
    কেউ যদি বা পথ হারিয়ে প্রহর গোনে॥
        তেল বেশি নেই, সলতে সরু,
        বাইরে কাঁপে শিরীষতরু—
    ওইটুকু সে জ্বলুক তবু আপন-মনে॥

- id: sample05
  firstLine: হৃদয় আমার মাটির কলস
  category: পূজা
  subCategory: বন্ধু
  tala: তেওরা
  raga: বেহাগ/খাম্বাজ
  composer: নমুনা সুরকার
  gregorianYear: 1910
  lyrics: |
    হৃদয় আমার মাটির কলস, কোন্‌ কুমোরের গড়া?
    যতই ঢালি, ভোর না হতেই আবার দেখি ভরা॥

- id: sample06
  firstLine: চলো সবাই বাঁধ বেঁধে দিই নদীর বাঁকে
  category: স্বদেশ
  tala: কাহারবা
  raga: বাউল
  composer: নমুনা সুরকার
  notationAuthor: দ্বিতীয় স্বরলিপিকার
  volumeNo: 46
  bengaliYear: 1312
  gregorianYear: 1905
  place: কলকাতা
  poetAge: 44
  lyrics: |
    চলো সবাই বাঁধ বেঁধে দিই নদীর বাঁকে, কোদাল ঝুড়ি কাঁধে নিয়ে দল বেঁধে আজ গাঁয়ের ডাকে॥
    একটি মুঠো তোমার মাটি, একটি মুঠো আমার মাটি,
            বানের জলের সাধ্য কী যে ভাসায় তাকে॥

- id: sample07
  firstLine: তুমি আসবে বলে দুয়ার খোলা
  category: প্রেম
  subCategory: প্রেমবৈচিত্র্য
  tala: ত্রিতাল
  raga: পিলু
  composer: নমুনা সুরকার
  notationAuthor: প্রথম স্বরলিপিকার
  volumeNo: 48
  bengaliYear: 1295
  gregorianYear: 1888
  poetAge: 27
  lyrics: |
    তুমি আসবে বলে দুয়ার খোলা,
        দাওয়ায় পাতা শীতলপাটি॥
    ডালিমগাছে চড়ুই দুটি
        ঝগড়া করে খুঁটিনাটি॥

- id: sample08
  firstLine: কাগজের নাও ভাসিয়ে দিলাম
  category: প্রেম
  lyrics: |
    কাগজের নাও ভাসিয়ে দিলাম নালার জলে,
    ঠিকানা তার লিখি নি তো, যাক সে চলে।

- id: sample09
  firstLine: ঘুড়ি আমার সুতো ছিঁড়ে কোথায় যায়
  category: বিচিত্র
  tala: খেমটা
  raga: বিলাতি ভাঙা
  volumeNo: 12
  bengaliYear: 1291
  gregorianYear: 1885
  poetAge: 23
  lyrics: |
    ঘুড়ি আমার সুতো ছিঁড়ে কোথায় যায়
    তালের সারি পেরিয়ে কোন্‌ অচিন গাঁয়।

    লাটাই হাতে দাঁড়িয়ে আছি ছাদের ধার,
    হঠাৎ দেখি আকাশটা যে সবই তার॥

- id: sample10
  firstLine: উৎসবে আজ আলপনা দাও
  category: আনুষ্ঠানিক
  tala: একতাল
  raga: সাহানা
  composer: নমুনা সুরকার
  bengaliYear: 1343
  gregorianYear: 1936
  place: শ্রীনিকেতন
  poetAge: 75
  lyrics: |
    উৎসবে আজ আলপনা দাও চালের গুঁড়োয়,
    ছোট্ট মেয়ে আঁচল ভরে বকুল কুড়োয়॥

- id: sample11
  firstLine: তুমি আসবে বলে দুয়ার খোলা
  category: গীতিনাট্য ও নৃত্যনাট্য
  subCategory: খেয়াঘাটের পালা
  tala: কাহারবা
  raga: পিলু
  composer: নমুনা সুরকার
  gregorianYear: 1938
  lyrics: |
    মালিনী।   তুমি আসবে বলে দুয়ার খোলা,
             সাজিতে জুঁই শুকিয়ে এল।
    মাঝি।     ভাটার টানে চর জেগেছে,
             তাই তো আমার বেলা গেল॥

- id: sample12
  firstLine: অল্প আলোয় জোনাকিরা পথ চেনায়
  category: পরিশিষ্ট
  gregorianYear: 1939
  lyrics: |
    অল্প আলোয় জোনাকিরা পথ চেনায়,
    রাতের হাটে ঝিঁঝি কেবল সুর কেনায়॥

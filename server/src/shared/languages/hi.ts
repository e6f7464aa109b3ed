// Written by a model. No native speaker has checked it.
// A label or a title may be of either gender, so no verb agrees with one.
import { LIMITS, MB, type Day } from "@field-agency/core"

import type { Words } from "./en"
import { formatsOf } from "./formats"

const formats = formatsOf("hi", "hi-IN")
const { day, quantity } = formats

const due = (dueDate: Day | null): string => (dueDate ? ` इसे ${day(dueDate)} तक पूरा करें।` : "")

export const hi: Words = {
  ...formats,
  gap: ({ cause, label }) =>
    ({
      not_submitted: "जाँच के लिए अभी कुछ जमा नहीं हुआ है।",
      not_active: "आप अभी चालू एजेंट नहीं हैं।",
      no_documents: "अभी कोई दस्तावेज़ नहीं जोड़ा गया है।",
      missing: `${label} अभी बाकी है।`,
      no_expiry: `${label} की वैधता की तारीख भरें।`,
      expired: `${label} की वैधता खत्म हो गई है।`,
      sent_back: `${label} दोबारा भेजें।`,
      unreviewed: `${label} की जाँच बाकी है।`,
      induction: `${label} को पूरा करना बाकी है।`,
    })[cause],
  script: {
    preparing: "तैयारी हो रही है…",
    sending: "भेज रहे हैं…",
    sendingPercent: "भेज रहे हैं… {percent}%",
    willRetry: "फ़ाइल नहीं गई। यह पेज खुला रखें, अपने आप फिर कोशिश होगी। या “अपलोड करें” दबाएँ।",
    notUploaded: "फ़ाइल नहीं गई। अपना इंटरनेट देखें, फिर “अपलोड करें” दबाएँ।",
    notSaved: "सेव नहीं हुआ। अपना इंटरनेट देखें, फिर दोबारा कोशिश करें।",
    fileTooLarge: `फ़ाइल बहुत बड़ी है। फ़ाइल ${LIMITS.documentBytes / MB} MB तक और वीडियो ${LIMITS.videoBytes / MB} MB तक भेज सकते हैं।`,
    fileRefused: "इस साइज़ या इस तरह की फ़ाइल नहीं भेजी जा सकती।",
  },

  stock: {
    blurry: "फ़ोटो धुंधली है, पढ़ने में नहीं आ रही",
    cutOff: "कुछ हिस्सा कट गया है",
    wrongDocument: "यह गलत दस्तावेज़ है",
    wrongName: "नाम मेल नहीं खाता",
    outOfDate: "यह पुराना हो चुका है",
    unlikeDocument: "यह दस्तावेज़ से मेल नहीं खाता",
    incomplete: "जानकारी अधूरी है",
    someoneElses: "यह किसी और का है",
    documentsDiffer: "दस्तावेज़ मेल नहीं खाते",
    notEligible: "आप ज़रूरी शर्तें पूरी नहीं करते",
    noPlace: "अभी कोई जगह खाली नहीं है",
    document: "दस्तावेज़",
    nationalId: "सरकारी पहचान पत्र",
    nationalIdHint: "आपकी फ़ोटो वाला कोई भी सरकारी पहचान पत्र। दोनों तरफ़ की फ़ोटो भेजें।",
    face: "आपके चेहरे की फ़ोटो",
    faceHint: "हाल की हो और अच्छी रोशनी में ली गई हो।",
    accountProof: "भुगतान वाले खाते का सबूत",
    accountProofHint: "ऐसा स्टेटमेंट या स्क्रीनशॉट जिसमें आपका नाम और खाता नंबर दिखे।",
    accountNumber: "भुगतान वाले खाते का नंबर",
    accountNumberHint: "ठीक वैसा ही लिखें जैसा आपके सबूत में है।",
    addressProof: "पते का सबूत",
    licence: "लाइसेंस या परमिट",
  },

  refusals: {
    noAnswer: "जानकारी भरें।",
    noName: "लिखें कि यह कौन-सा दस्तावेज़ है।",
    noDate: "सही तारीख चुनें।",
    wrongYear: "साल 1900 से 2199 के बीच होना चाहिए।",
    noExpiry: "{label} की वैधता की तारीख भरें।",
    tooLong: "ज़्यादा से ज़्यादा {most} अक्षर लिखें।",
    badCharacter: "जो अक्षर पढ़ने में नहीं आ रहा, उसे हटाएँ।",
    newWording: "{label} की शर्तें बदल गई हैं। उन्हें दोबारा पढ़ें।",
    tooManyPages: "एक दस्तावेज़ में ज़्यादा से ज़्यादा {most} पेज हो सकते हैं।",
    tooManyDocuments:
      "पहले भेजे हुए मिलाकर, आप ज़्यादा से ज़्यादा {most} दस्तावेज़ और जानकारियाँ भेज सकते हैं। अपने मैनेजर से बात करें।",
    withdrawn: "{label} को वापस ले लिया गया है।",
    replaced: "{label} को बदल दिया गया है। नया वाला देखें।",
    onlyReplace: "{label} को वापस नहीं ले सकते, सिर्फ़ बदल सकते हैं।",
    fileTooLarge: "फ़ाइल बहुत बड़ी है। फ़ाइल {most} MB तक और वीडियो {video} MB तक भेज सकते हैं।",
    fileType:
      "इस तरह की फ़ाइल नहीं भेजी जा सकती। फ़ोटो, PDF, Word, PowerPoint, Excel, या MP4 या MOV वीडियो भेजें।",
    fileEmpty: "यह फ़ाइल खाली है। इसे दोबारा डाउनलोड या सेव करें।",
    pdfCutOff: "यह PDF अधूरी है। इसे दोबारा डाउनलोड या सेव करें।",
    photoDamaged: "यह फ़ोटो अधूरी या खराब है। दोबारा खींचें।",
    photoTooLarge: "यह फ़ोटो {size} मेगापिक्सल की है, और सीमा {most} है। कैमरे की आम सेटिंग पर दोबारा खींचें।",
    tiffPages: "इस TIFF फ़ाइल में {pages} पेज हैं। इसे PDF बनाकर भेजें।",
    uploadCutOff: "फ़ाइल पूरी नहीं पहुँची। दोबारा कोशिश करें।",
    storageFull: "एजेंसी की {most} MB की जगह में यह फ़ाइल नहीं आ पा रही। अपने मैनेजर को बताएँ।",
    photosBusy: "अभी बहुत-सी फ़ोटो आ रही हैं। थोड़ी देर बाद कोशिश करें।",
    inOrder: 'ये पाठ क्रम से करने हैं। पहले "{title}" को पूरा करें।',
    noQuizAnswers: "इस पाठ में क्विज़ है। पाठ पूरा करने के लिए सवालों के जवाब दें।",
    notANumber: "कोई संख्या लिखें, जैसे 100।",
    numberTooLarge: "यह संख्या बहुत बड़ी है।",
    negative: "संख्या 0 से कम नहीं हो सकती।",
    resultApproved: "यह नतीजा पहले ही मंज़ूर हो चुका है।",
    periodNotBegun: "इस टारगेट की अवधि अभी शुरू नहीं हुई है।",
    notWhole: "{least} से {most} तक की कोई पूरी संख्या लिखें।",
    overShare: "आपका पूरा हिस्सा {most} है। इससे ज़्यादा न लिखें।",
  },

  refusalsByCode: {
    invalid: "भरी हुई जानकारी सही नहीं है। उसे जाँचकर दोबारा भेजें।",
    unreadable: "आपका भेजा हुआ पूरा नहीं पहुँचा। दोबारा कोशिश करें।",
    unauthenticated: "आप लॉग इन नहीं हैं। अपना लिंक दोबारा खोलें।",
    link_invalid: "यह लिंक अब नहीं चलता। अपने मैनेजर से नया लिंक माँगें।",
    forbidden: "आपको इसकी अनुमति नहीं है।",
    not_found: "यह नहीं मिला। शायद इसे हटा दिया गया है।",
    file_unavailable: "यह फ़ाइल नहीं मिल रही। अपने मैनेजर को बताएँ।",
    duplicate: "यह पहले से मौजूद है।",
    stale: "आपके खोलने के बाद इसमें बदलाव हुआ है। पेज दोबारा खोलकर कोशिश करें।",
    quiz_changed: "यह क्विज़ अभी बदली गई है, इसलिए आपका मौका खर्च नहीं हुआ। दोबारा जवाब दें।",
    no_attempts_left: "आपके सभी मौके खत्म हो गए हैं। अपने मैनेजर से एक और मौका माँगें।",
    wrong_state: "यह अभी नहीं हो सकता। पेज दोबारा खोलकर देखें।",
    too_large: "यह भेजने के लिए बहुत बड़ा है।",
    unsupported_type: "इस तरह की फ़ाइल नहीं भेजी जा सकती।",
    over_limit: "यह तय सीमा से ज़्यादा है। अपने मैनेजर को बताएँ।",
    too_many_attempts: "बहुत बार कोशिश हो चुकी है। कुछ मिनट रुककर दोबारा करें।",
    internal: "सर्वर में गड़बड़ी हुई। दोबारा कोशिश करें।",
    unavailable:
      "सर्वर अभी काम नहीं कर पा रहा। थोड़ी देर बाद कोशिश करें। फिर भी न हो तो अपने मैनेजर को बताएँ।",
  },

  mail: {
    greeting: (name) => (name ? `नमस्ते ${name},` : "नमस्ते,"),
    openPage: "अपना पेज खोलें:",
    yourLink: (days) => `यह लिंक सिर्फ़ आपके लिए है और ${days} दिन तक चलेगा।`,
  },

  chat: {
    more: (count) => `आपके पेज पर ${count} और ${count === 1 ? "सूचना है" : "सूचनाएँ हैं"}।`,
  },

  notices: {
    invitation: (agency) => ({
      title: `${agency} ने आपको जुड़ने के लिए बुलाया है`,
      body: `${agency} ने आपको फ़ील्ड एजेंट के तौर पर जोड़ा है।\nअपने पेज पर दस्तावेज़ भेजें और ट्रेनिंग लें।`,
    }),
    newLink: (agency) => ({
      title: `${agency} की ओर से आपका लिंक`,
      body: `${agency} ने आपको आपके पेज का लिंक भेजा है।\nवहाँ देखें कि क्या हो चुका है और आपको क्या करना है।`,
    }),
    documentsWanted: (agency) => ({
      title: "आपके दस्तावेज़ अभी बाकी हैं",
      body: `${agency} को आपके दस्तावेज़ों का इंतज़ार है। उन्हें जोड़कर जमा करें।`,
    }),
    requested: (agency, lines) => ({
      title: `${agency} को आपसे कुछ और चाहिए`,
      body: [...lines, "जो बाकी है, उसे अपने पेज पर जोड़ें।"].join("\n"),
    }),
    sentBack: (label, reason) => ({
      title: `कृपया ${label} दोबारा भेजें`,
      body: `${label} लौटाने की वजह: ${reason}`,
    }),
    approved: (agency, inductions) => ({
      title: "आपको मंज़ूरी मिल गई है",
      body: [
        `${agency} में आपका स्वागत है।`,
        ...inductions.map(({ title, dueDate }) => `आपका अगला कदम है "${title}"।${due(dueDate)}`),
      ].join("\n"),
    }),
    rejected: (agency, reason) => ({
      title: "आपका आवेदन मंज़ूर नहीं हुआ",
      body: `${agency} ने यह वजह बताई है: ${reason}\nआप दोबारा जमा कर सकते हैं।`,
    }),
    expiring: (label, expiresOn, isPast) => ({
      title: `कृपया ${label} रिन्यू कराएँ`,
      body: `${label} की वैधता ${day(expiresOn)} को खत्म हो ${isPast ? "गई" : "रही"} है। नया दस्तावेज़ भेजें।`,
    }),
    assigned: (title, dueDate) => ({
      title: `नया कोर्स: ${title}`,
      body: `आपको "${title}" कोर्स दिया गया है।${due(dueDate)}`,
    }),
    rescheduled: (title, dueDate) => ({
      title: `नई आखिरी तारीख: ${title}`,
      body: dueDate
        ? `"${title}" को अब ${day(dueDate)} तक पूरा करना है।`
        : `"${title}" की अब कोई आखिरी तारीख नहीं है।`,
    }),
    attemptGranted: (title, module) => ({
      title: `एक और मौका: ${title}`,
      body: `आप "${module}" की क्विज़ एक बार और दे सकते हैं।`,
    }),
    takeAgain: (title, dueDate) => ({
      title: `दोबारा करें: ${title}`,
      body: `आपको "${title}" के पाठ दोबारा करने हैं।${due(dueDate)}`,
    }),
    reopened: (title, dueDate) => ({
      title: `नए पाठ: ${title}`,
      body: `"${title}" में कुछ नया जुड़ा है। उसे पूरा करें।${due(dueDate)}`,
    }),
    unfinished: (title, dueDate) => ({
      title: `याद रहे: ${title}`,
      body: `आपने "${title}" कोर्स अभी पूरा नहीं किया है।${due(dueDate)}`,
    }),
    overdue: (title, dueDate) => ({
      title: `तारीख निकल गई: ${title}`,
      body: `"${title}" को ${day(dueDate)} तक पूरा करना था। कृपया इसे पूरा करें।`,
    }),
    meeting: ({ title, durationMin, joinUrl }, start, isChange) => ({
      title: `${isChange ? "मीटिंग में बदलाव" : "मीटिंग"}: ${title}`,
      body: `मीटिंग "${title}" ${start} होगी और ${durationMin} मिनट चलेगी।\nजुड़ने का लिंक: ${joinUrl}`,
    }),
    meetingCancelled: (title, start) => ({
      title: `मीटिंग रद्द: ${title}`,
      body: `${start} होने वाली मीटिंग "${title}" रद्द हो गई है। आपको जुड़ने की ज़रूरत नहीं है।`,
    }),
    task: (title, share, dueDate) => ({
      title: `काम: ${title}`,
      body: `आपको यह काम दिया गया है: "${title}"।${share ? ` आपका हिस्सा ${share} है।` : ""}${due(dueDate)}`,
    }),
    taskRescheduled: (title, share, dueDate) => ({
      title: `नई आखिरी तारीख: ${title}`,
      body: `आपके काम "${title}" ${dueDate ? `को अब ${day(dueDate)} तक पूरा करना है` : "की अब कोई आखिरी तारीख नहीं है"}।${share ? ` आपका हिस्सा ${share} है।` : ""}`,
    }),
    taskWithdrawn: (title, credited) => ({
      title: `काम वापस लिया गया: ${title}`,
      body: `"${title}" में अब आपको और कुछ नहीं करना है।${credited ? ` आपने जितना पूरा किया (${credited}), वह आपके नाम पर ही रहेगा।` : ""}`,
    }),
    target: (terms, isChange) => ({
      title: `${isChange ? "टारगेट में बदलाव" : "नया टारगेट"}: ${terms.product}`,
      body: `${day(terms.periodStart)} से ${day(terms.periodEnd)} तक आपका टारगेट ${quantity(terms.goalValue, terms.unit)} है।`,
    }),
    resultApproved: (product, achieved) => ({
      title: `मंज़ूर: ${product}`,
      body: `आपका नतीजा (${achieved}) मंज़ूर हो गया है।`,
    }),
    resultReturned: (product, note) => ({
      title: `नतीजा लौटाया गया: ${product}`,
      body: `आपका नतीजा लौटाने की वजह: ${note}\nआप दोबारा जमा कर सकते हैं।`,
    }),
  },

  layout: {
    product: "Field Agency",
    toDo: "क्या करना है",
    toNext: "देखें, आगे क्या करना है",
    showMore: "और देखें",
    documents: "दस्तावेज़",
    programs: "कोर्स",
    back: "पीछे जाएँ",
    nextStep: "अगला कदम",
    signedInAs: (name) => `${name} के नाम से लॉग इन`,
    signOut: "लॉग आउट",
    language: "भाषा",
  },

  errors: {
    gone: { title: "यह पेज नहीं मिला", text: "शायद आपके मैनेजर ने इसे बदल दिया या हटा दिया है।" },
    notYet: { title: "यह मंज़ूरी के बाद खुलेगा", text: "पहले आपके दस्तावेज़ों को मैनेजर की मंज़ूरी मिलनी ज़रूरी है।" },
    failed: "यह नहीं हो पाया",
    backHome: "अपने पेज पर लौटें",
    otherAgent: "यह पेज खुलने के बाद इस फ़ोन पर किसी और ने लॉग इन किया है। अपना लिंक दोबारा खोलें।",
    otherSite: "यह फ़ॉर्म किसी दूसरी साइट से आया था, इसलिए नहीं भेजा गया।",
    cutOff: "फ़ॉर्म पूरा नहीं पहुँचा। दोबारा कोशिश करें।",
    chooseFile: "पहले कोई फ़ोटो या फ़ाइल चुनें।",
    nameTaken: (label) =>
      `${label} नाम का दस्तावेज़ पहले से है। इसे कोई दूसरा नाम दें, या इसे ${label} में जोड़ें।`,
    notAsked: "आपकी भरी हुई एक जानकारी अब मैनेजर को नहीं चाहिए, इसलिए वह सेव नहीं की गई।",
    tooManyAnswers: "इस फ़ॉर्म में क्विज़ की सीमा से ज़्यादा जवाब हैं।",
    brokenAttachment: "इस फ़ाइल का लिंक खराब है। अपने मैनेजर को बताएँ।",
  },

  signIn: {
    signedOut: {
      title: "आप लॉग इन नहीं हैं",
      text: "अपना पेज खोलने के लिए, एजेंसी से आए किसी भी मैसेज या ई-मेल का लिंक दबाएँ।",
    },
    deadLink: {
      title: "यह लिंक अब नहीं चलता",
      text: "यह लिंक बंद कर दिया गया है, या अधूरा है। अपने मैनेजर से नया लिंक माँगें।",
    },
    welcome: (agency) => ({
      title: "आपका एजेंट पेज",
      text: `${agency} से जुड़ा आपका सारा काम यहाँ है। न कोई ऐप चाहिए, न पासवर्ड।`,
    }),
    continue: "आगे बढ़ें",
    expired: (days, canMail) => ({
      title: "इस लिंक का समय खत्म हो गया है",
      text: canMail
        ? `एक लिंक ${days} दिन चलता है। एजेंसी के पास आपका जो ई-मेल है, उस पर हम नया लिंक भेज सकते हैं।`
        : `एक लिंक ${days} दिन चलता है। नया लिंक माँगें। आपके मैनेजर उसे आपके फ़ोन पर भेज देंगे।`,
    }),
    mailMe: "मुझे नया लिंक ई-मेल करें",
    askForLink: "नया लिंक माँगें",
    linkAsked: (askedNow) => ({
      title: askedNow ? "आपके मैनेजर से नया लिंक माँग लिया गया है" : "नया लिंक पहले ही माँगा जा चुका है",
      text: "लिंक WhatsApp या SMS से उस नंबर पर आएगा जो एजेंसी के पास है। जल्दी हो तो अपने मैनेजर को फ़ोन करें।",
    }),
    mailDelayed: {
      title: "ई-मेल में देर हो रही है",
      text: "ई-मेल चालू होते ही आपका नया लिंक भेज दिया जाएगा। अभी चाहिए तो अपने मैनेजर से माँगें।",
    },
    checkMail: (sentNow) => ({
      title: "अपना ई-मेल देखें",
      text: `${sentNow ? "नया लिंक भेजा जा रहा है।" : "पिछले एक घंटे में नया लिंक भेजा जा चुका है।"} स्पैम फ़ोल्डर भी देखें। न मिले तो अपने मैनेजर से पूछें।`,
    }),
  },

  status: {
    toSend: { title: "अपने दस्तावेज़ भेजें", text: "नीचे दी गई हर चीज़ जोड़ें, फिर जमा करें।" },
    sentBack: { title: "कुछ दोबारा भेजना है", text: "नीचे उसे ठीक करें, फिर दोबारा जमा करें।" },
    ready: { title: "अब जमा कर सकते हैं", text: "जमा करने के बाद आपके मैनेजर इसकी जाँच करेंगे।" },
    waiting: (agency) => ({
      title: "जाँच बाकी है",
      text: `आपके दस्तावेज़ ${agency} को मिल गए हैं। उनका फ़ैसला यहीं दिखेगा।`,
    }),
    moreNeeded: (agency) => ({
      title: "कुछ और चाहिए",
      text: `नीचे जो माँगा गया है, उसे जोड़ने के बाद ही ${agency} से मंज़ूरी मिल सकेगी। दोबारा जमा करने की ज़रूरत नहीं है।`,
    }),
    rejected: {
      title: "मंज़ूरी नहीं मिली",
      text: "आप अपने दस्तावेज़ बदलकर दोबारा जमा कर सकते हैं।",
    },
    approved: "आपको मंज़ूरी मिल गई है",
    inOrder: "आपके सभी दस्तावेज़ ठीक हैं।",
    needsAttention: "नीचे कुछ करना बाकी है। आप जो जोड़ेंगे, वह सीधे आपके मैनेजर के पास जाएगा।",
    changeWaits: "आपके बदलाव की जाँच बाकी है। मैनेजर की मंज़ूरी के बाद ही वह लागू होगा।",
    managerWrote: (note) => `आपके मैनेजर ने लिखा है: ${note}`,
    submit: "जाँच के लिए जमा करें",
    submitAgain: "दोबारा जमा करें",
    seenBy: (agency) => `आप जो भेजेंगे, उसे सिर्फ़ ${agency} के मैनेजर देखेंगे।`,
    lacksAny: "कम से कम एक दस्तावेज़ जोड़ें।",
    lacks: {
      one: (label) => `अभी बाकी: ${label}`,
      several: (number) => `${number} चीज़ें अभी बाकी हैं।`,
    },
    toType: {
      one: (label) => `${label} भरें, फिर जमा करें।`,
      several: (number) => `बची हुई ${number} जानकारियाँ भरें, फिर जमा करें।`,
    },
  },

  entry: {
    required: "ज़रूरी",
    neededNow: "अभी चाहिए",
    requested: "आपके मैनेजर ने यह माँगा है",
    optional: "ज़रूरी नहीं",
    sentBack: "लौटाया गया",
    waiting: "जाँच बाकी है",
    accepted: "मंज़ूर",
    imported: "रिकॉर्ड में है",
    change: "बदलें",
    changeNamed: (label) => `${label} बदलें`,
    save: "सेव करें",
    withdraw: "वापस लें",
    withdrawNamed: (label) => `${label} वापस लें`,
  },

  document: {
    added: "जुड़ गया",
    pages: (number) => `${number} पेज`,
    expires: (day) => `${day} तक मान्य`,
    expired: (day) => `वैधता ${day} को खत्म हो गई`,
    expiring: (day) => `वैधता ${day} को खत्म हो रही है। नया दस्तावेज़ जोड़ें।`,
    undated: "इसकी वैधता की तारीख भरें",
    first: "दस्तावेज़ जोड़ें",
    another: "एक और दस्तावेज़",
    name: "यह कौन-सा दस्तावेज़ है?",
    nameExample: "पहचान पत्र",
    expiry: "कब तक मान्य है",
    expiryIfAny: "कब तक मान्य है (अगर लिखा हो)",
    expiryNamed: (label) => `${label} कब तक मान्य है`,
    add: "फ़ोटो या फ़ाइल जोड़ें",
    addNew: "नई फ़ोटो या फ़ाइल जोड़ें",
    startAgain: "इसकी जगह नई फ़ोटो या फ़ाइल दें",
    addPage: (pages) => (pages === 1 ? "पीछे का हिस्सा या एक और पेज जोड़ें" : "एक और पेज जोड़ें"),
    addPageNamed: (label) => `${label} में पेज जोड़ें`,
    upload: "अपलोड करें",
    photo: "आपकी भेजी फ़ोटो",
    photoAdvice: "बड़ा देखने के लिए फ़ोटो दबाएँ। धुंधली या कटी हो तो “बदलें” दबाकर दोबारा भेजें।",
  },

  detail: {
    saved: "सेव हो गया",
    newValue: "नई जानकारी लिखें",
    private: "यह निजी जानकारी है। सेव होने के बाद यहाँ छिपी रहेगी।",
    typeAgain: "यह निजी जानकारी है, इसलिए रखी नहीं गई। इसे दोबारा लिखें।",
    stillCounts: (value) => `इसके मंज़ूर होने तक ${value} ही लागू है।`,
    agreed: (day) => `${day} को सहमति दी`,
    read: "पढ़ें",
    readNamed: (label) => `${label} पढ़ें`,
    readAndAccept: "पढ़ें और सहमति दें",
    readNewWording: "नई शर्तें पढ़ें",
    agree: "मैं सहमत हूँ",
  },

  toDo: {
    count: (number) => (number === 1 ? "1 चीज़ बाकी है" : `${number} चीज़ें बाकी हैं`),
    none: { title: "कुछ बाकी नहीं है", text: "मैनेजर कुछ नया देंगे, तो वह यहाँ दिखेगा।" },
    documents: "कोई दस्तावेज़ या जानकारी चाहिए",
    unlisted: (number) => `${number} और, जो “कोर्स” में और नीचे की सूचियों में हैं।`,
    open: {
      documents: "अपने दस्तावेज़ खोलें",
      program: "कोर्स खोलें",
      target: "टारगेट खोलें",
      task: "काम खोलें",
      meeting: "मीटिंग देखें",
    },
    keep: "यह पेज जल्दी खोलने के लिए ब्राउज़र के मेन्यू में “होम स्क्रीन पर जोड़ें” चुनें।",
  },

  targets: {
    title: "टारगेट",
    one: "टारगेट",
    none: "अभी कोई टारगेट नहीं है। जब मैनेजर कोई टारगेट देंगे, तो वह यहाँ दिखेगा।",
    goal: (goal) => `टारगेट: ${goal}`,
    yourGoal: "आपका टारगेट",
    period: (start, end) => `${start} से ${end} तक`,
    starts: (day) => `${day} से शुरू होगा`,
    ends: (day) => `${day} तक चलेगा`,
    ended: (day) => `${day} को खत्म हुआ, नतीजा नहीं भेजा गया`,
    approved: "मंज़ूर",
    result: (achieved, goal) => `${goal} में से ${achieved}`,
    recordedBy: (name) => `यह नतीजा आपकी ओर से ${name} ने भरा है।`,
    waiting: "आपका नतीजा मैनेजर को मिल गया है। उनका फ़ैसला यहीं दिखेगा।",
    achieved: (unit) => `आपने कितना किया? (${unit})`,
    addEvidence: "सबूत जोड़ें (ज़रूरी नहीं)",
    replaceEvidence: "सबूत बदलें",
    evidenceStays: "नया सबूत नहीं जोड़ेंगे, तो पहले भेजा हुआ ही रहेगा।",
    submit: "नतीजा जमा करें",
    change: "अपना नतीजा बदलें",
    notANumber: "कोई संख्या लिखें, जैसे 100।",
    chooseAgain: "सबूत भी दोबारा चुनें।",
    alreadyApproved: "यह नतीजा मंज़ूर हो चुका है, इसलिए बदला नहीं गया।",
  },

  tasks: {
    title: "काम",
    one: "काम",
    none: "अभी कोई काम नहीं है। जब मैनेजर कोई काम देंगे, तो वह यहाँ दिखेगा।",
    done: "पूरा हुआ",
    progress: (done, share) => `काम: ${share} में से ${done} पूरे`,
    ofShare: (share) => `आपके ${share} में से इतने पूरे हुए`,
    soFar: "अब तक कुल कितने पूरे किए?",
    allDone: (share) => `मैंने पूरे ${share} कर लिए`,
    started: "मैंने शुरू कर दिया है",
    notStarted: "मैंने अभी शुरू नहीं किया",
    markDone: "काम पूरा हो गया",
    notDone: "यह अभी पूरा नहीं हुआ",
    notInRange: (share) => `0 से ${share} तक की कोई पूरी संख्या लिखें।`,
    changed: "मैनेजर ने यह काम बदल दिया है। इसे पढ़ें, फिर दोबारा कोशिश करें।",
  },

  meetings: {
    title: "मीटिंग",
    one: "मीटिंग",
    none: "आगे कोई मीटिंग नहीं है। जब आपको किसी मीटिंग में बुलाया जाएगा, तो वह यहाँ दिखेगी।",
    when: "कब",
    length: "कितनी देर",
    minutes: (number) => `${number} मिनट`,
    link: "लिंक",
    join: "मीटिंग से जुड़ें",
    begun: "शुरू हो चुकी है",
    ended: "खत्म हो चुकी है",
    cancelled: "रद्द हो गई",
  },

  toolkit: {
    previewOnly: "यह सिर्फ़ एक झलक है। पूरा देखने के लिए फ़ाइल खोलें।",
    title: "टूलकिट",
    none: "यहाँ अभी कुछ नहीं है। मैनेजर की दी हुई फ़ाइलें और लिंक यहाँ दिखेंगे।",
    moreFolders: "और फ़ोल्डर देखें",
  },

  help: {
    title: "मदद",
    none: "यहाँ अभी कोई जवाब नहीं है। अपने मैनेजर से पूछें।",
    question: "आपका सवाल",
    ask: "पूछें",
    noAnswer: "इसका जवाब नहीं मिला। दूसरे शब्दों में पूछें, नीचे देखें, या अपने मैनेजर से पूछें।",
    another: "दूसरा सवाल पूछें",
  },

  noticeList: { title: "सूचनाएँ", none: "आपकी एजेंसी के मैसेज यहाँ दिखेंगे।" },

  certificate: {
    title: "कोर्स पूरा करने का सर्टिफ़िकेट",
    open: "आपका सर्टिफ़िकेट",
    awardedTo: "प्रमाणित किया जाता है कि",
    forCompleting: "ने यह कोर्स पूरा किया है",
    dueAgain: (day) => `${day} तक दोबारा करना है`,
    print: "प्रिंट करें या PDF सेव करें",
  },

  programs: {
    welcome: (agency) => `आपको मंज़ूरी मिल गई है। ${agency} में आपका स्वागत है।`,
    toFinish: (number) => `${number} कोर्स बाकी ${number === 1 ? "है" : "हैं"}`,
    allFinished: "कोई कोर्स बाकी नहीं है",
    none: "अभी कोई कोर्स नहीं है",
    noneAdvice: "जब मैनेजर आपको कोई ट्रेनिंग देंगे, तो वह यहाँ दिखेगी।",
    later: "और कोर्स देखें",
    completedOn: (day) => `${day} को पूरा हुआ`,
    status: { notStarted: "शुरू नहीं किया", inProgress: "चल रहा है" },
    overdue: (day) => `तारीख निकल गई · ${day} तक करना था`,
    due: (day) => `${day} तक पूरा करें`,
    notRequired: "अब ज़रूरी नहीं है",
    type: { induction: "शुरुआती ट्रेनिंग", training: "ट्रेनिंग" },
    module: (number) => `पाठ ${number}`,
    facts: { quiz: "क्विज़", done: "पूरा", locked: "अभी बंद" },
    progress: (done, total, inOrder) => `${total} में से ${done} पूरे${inOrder ? ", क्रम से करने हैं" : ""}`,
    start: "शुरू करें",
    continue: "आगे बढ़ें",
    backToList: "अपने कोर्स पर लौटें",
    moduleDone: (title) => `पाठ "${title}" पूरा हुआ।`,
    passed: (score) => `आप ${score}% से पास हुए।`,
    completed: "आपने यह कोर्स पूरा कर लिया है।",
  },

  quiz: {
    title: "क्विज़",
    passMark: (percent) => `पास होने के लिए ${percent}% चाहिए।`,
    noLimit: "आप दोबारा भी कोशिश कर सकते हैं।",
    attemptsLeft: (count) => (count === 1 ? "आपका 1 मौका बचा है।" : `आपके ${count} मौके बचे हैं।`),
    chooseOne: "एक जवाब चुनें।",
    chooseAll: "सभी सही जवाब चुनें।",
    notPassed: (right, total, score, passMark) =>
      `पास नहीं हुए: ${total} में से ${right} सही (${score}%)। ${passMark}% चाहिए।`,
    sentTwice: "ये जवाब पहले ही जाँचे जा चुके हैं, और एक ही बार गिने गए हैं।",
    study: "इनके बारे में पाठ में फिर से पढ़ें",
    explanations: "सही जवाब समझें",
    check: "मेरे जवाब जाँचें",
    tryAgain: "दोबारा कोशिश करें",
  },
  lesson: {
    position: (number, total) => `पाठ ${number} / ${total}`,
    done: "पूरा हुआ",
    image: (caption) => (caption ? `तस्वीर: ${caption}` : "तस्वीर"),
    enlarge: "बड़ा देखने के लिए तस्वीर दबाएँ।",
    attachment: { pdf: "PDF", video: "वीडियो", document: "दस्तावेज़", link: "लिंक" },
    markDone: "मैंने पढ़ लिया",
    next: "अगला पाठ",
    backToProgram: "कोर्स पर लौटें",
  },
}

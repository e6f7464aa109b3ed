/** Puts the right option at `rightAt`, so that it is not always the first. */
function question(text: string, rightAt: number, right: string, ...wrong: string[]) {
  const options = wrong.map((option) => ({ text: option, correct: false }))
  options.splice(rightAt, 0, { text: right, correct: true })
  return { text, options }
}

const induction = {
  type: "induction" as const,
  title: "Your first week in the field",
  modules: [
    {
      title: "Welcome",
      body: `To a customer, you are the company. Your job has three parts:

1. Find people whom our products can help.
2. Explain the product honestly.
3. Record each visit on the same day.

Save your manager's number now. When you are not sure of something, **ask before you promise**.`,
    },
    {
      title: "A working day",
      body: `## Before you leave
- Charge your phone, and carry your ID.
- Plan your route, and tell your manager the area.

## At each visit
- Give your name, show your ID and say why you came.
- Ask whether it is a good time. Accept a no.

## Before you stop
- Record every visit, with or without a sale.
- Note whom you promised to call back.`,
    },
    {
      title: "Staying safe",
      body: `No sale is worth your safety.

- Work in daylight, and meet in open places.
- Do not enter a home if you feel uneasy. You need no reason to leave.
- Keep your phone and any cash out of sight.
- If you are threatened, hand over what is asked for and get away. Then call your manager.`,
    },
    {
      title: "Money and customers' details",
      body: `- Give a receipt for every payment, at once.
- Never take a customer's money into your own account.
- Never ask for a PIN, a password or a one-time code.
- Collect only the details that the form asks for, and share them with nobody outside the agency.`,
      quiz: {
        passMark: 100,
        questions: [
          question(
            "A customer offers to pay into your own account. What do you do?",
            1,
            "Decline, and show them the official way to pay",
            "Accept, and pass it on that evening",
            "Accept if the amount is small",
          ),
          question(
            "You feel uneasy at a customer's door. What do you do?",
            0,
            "Leave, and tell your manager",
            "Go in, but keep the visit short",
          ),
        ],
      },
    },
  ],
}

const product = {
  type: "training" as const,
  title: "Selling a product well",
  modules: [
    {
      title: "Know the product",
      body: `Before your first visit, answer these without notes:

1. What does it do, in one sentence?
2. Who is it for, and who is it **not** for?
3. What does it cost in all, with every fee?
4. How does a customer cancel, or get help?

If you cannot answer one, ask your manager today.`,
    },
    {
      title: "Ask, then explain",
      body: `Listen for longer than you talk. Begin with:

- "How do you manage this today?"
- "What does that cost you, in money or time?"

Then show the one or two things that meet that need. If the product does not fit, say so.`,
    },
    {
      title: "Answering doubts",
      body: `**"It costs too much."** Ask what they compare it with, then go through the full cost together.

**"I need to think."** Ask what is unclear, and agree on a day to call.

**"I don't know your company."** Show your ID, and give them the official number to check.

If you do not know an answer, find out and call back. Never guess.`,
    },
    {
      title: "Closing and following up",
      body: `1. Repeat the price, the payment dates and how to cancel.
2. Ask the customer to say them back in their own words.
3. Let them read before they sign, and leave them a copy.
4. Call within a week to ask whether it works.`,
      quiz: {
        passMark: 100,
        questions: [
          question(
            "A customer asks about a fee that you are unsure of. What do you do?",
            2,
            "Find out, and call them back",
            "Give your best guess",
            "Say that there is none",
          ),
          question(
            "How do you know that a customer has understood?",
            1,
            "They can say the terms in their own words",
            "They have signed",
            "They asked no questions",
          ),
        ],
      },
    },
  ],
}

const conduct = {
  type: "training" as const,
  title: "Conduct refresher",
  modules: [
    {
      title: "Honest selling",
      body: `- Promise only what is in writing.
- State the full cost before anyone agrees.
- Never sign, or fill in consent, for a customer.
- Do not press someone who seems confused, unwell or afraid. Offer to return when a person they trust is there.`,
    },
    {
      title: "Respect and privacy",
      body: `- Treat everyone alike, whoever they are.
- Leave when you are asked to.
- Use a customer's number for their business with us, and nothing else.
- Delete photos of documents once they are sent. Never post them in a chat group.`,
    },
    {
      title: "Gifts, mistakes and speaking up",
      body: `Never offer or take money or a gift to get something approved.

Tell your manager **on the same day** if:

- you gave a customer wrong information;
- your phone or any customer's papers are lost;
- you see someone break these rules.

If it concerns your manager, tell the agency's owner.`,
      quiz: {
        passMark: 100,
        questions: [
          question(
            "A customer agrees by phone and asks you to sign for them. What do you do?",
            0,
            "Arrange for them to sign it themselves",
            "Sign, since they agreed",
            "Ask a colleague to sign",
          ),
          question(
            "You quoted the wrong price yesterday. What do you do?",
            1,
            "Tell your manager and the customer today",
            "Wait to see whether they notice",
          ),
        ],
      },
    },
  ],
}

/** Programs that can be published as they are, and are better once made the agency's own. */
export const starters = [
  { icon: "flag-outline", detail: "Induction: the day, safety, money", content: induction },
  { icon: "pricetag-outline", detail: "Product training, pitch to close", content: product },
  { icon: "shield-checkmark-outline", detail: "Honesty, privacy, speaking up", content: conduct },
] as const

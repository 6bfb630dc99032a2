const WE = '{we|i}';

// What tells the kind of a question: small talk, what there is now, somebody else's question, something just done.
export const marks = {
  pleasantry: `please, kindly, thanks [a lot|so much|in advance], thank you [very much|so much], many thanks,
  much appreciated, sorry to {bother|trouble|bug} you [again] [but], hope {you re|you are|all is} well, cheers, sorry,
  excuse me, dear, assistant, {hi|hello|hey} [there], hiya, yo, good {morning|afternoon|evening|night}, morning, mate,
  buddy, ok, okay, kk, alright, umm, ummm, hmmm, hm, erm, ah, yeah, yep, yup, yes, sure, heya, howdy, afternoon, um, uh,
  hmm, oh, great, cool, nice, thx, ty, ta, perfect, awesome, got it, lol, brilliant, lovely, bye, goodbye, how are you,
  that s all, thats all, no worries, sweet, gotcha, noted`,
  having: 'do {we|i} [still] have, {have|ve} {we|i} [still] got, {is|are} there, got any',
  reported: `asking, asks, asked, {wants|want|needs|would like} to know, wondering, rang, called, phoned, emailed, on the {phone|line}, {at|on} the {counter|door}, enquiring, querying`,
  news: 'just, has now, finally',
};

// Words that change no answer. One that might must never be listed here.
export const filler = {
  filler: [
    // Grammar
    'the, a, an, of, s, ve, re, m, ll, is, are, am, be, been, being, do, does, has, have, had, having, its, how, as, at',
    'there, theres, here, any, all, some, anything, something, everything, up, out of, list {out|down}, into, via, using, across, among',
    'during, throughout, if, whether, can, could, would, might, you, your, both, either, such, own, per se',
    'r, u, ur, da, dose, d u, abt, pls, plz, thx, ty, gimme, lemme, wanna, gotta',
    'so, not sure if {it s|its|this is} possible [but], well, asap, [a] quick question, question, [real] quick, quickly, by the way, btw',
    // Ways of asking
    '{show|tell|give|get|find|fetch|bring|pull|list|grab} {me|us} [up], show, display, find [out], fetch, grab, dig up',
    '{pull|bring} up, pull, view, see, check, confirm, search [for], look {at|for|into}, calculate, compute, work out',
    'figure out, tell, provide, identify, review, print, run, break down, breakdown, go {over|through}, walk me through',
    '{can|could|would|will} {you|u} [get|give], {can|could|may} {we|i} [get|have], {would|do} you mind [telling|showing] [me]',
    `${WE} [just] {want|wanted|need|needed|would like|d like|would love|d love|wanna|wish} [to] [know|see|get|have], id like [to]`,
    '{let|lets} [me|us|s] [know|see], do {you|we} [happen to] know, i {wonder|was wondering|am wondering|m wondering|forgot|forget}',
    '[i m|im|i am] {curious|trying to find|looking for}, wondering, out of {curiosity|interest}, any idea, help me, need, needs, want, know',
    'remind me [again] {of|about}, is it possible to, {are you|be} able to, for {me|us}, can i ask',
    'just {show|tell|give|list|want|need|wondering|curious} [me|to], i {have|got} a question',
    '[a] [quick|rough] {idea|sense|look|peek} [of|at], {can|could} you share, {please|kindly|pls} share, share {the|with me|me}, advise [me] [on|of], revert with, inform [me] [of|about], {any|no} {chance|clue}, do me a {favour|favor} [and]',
    '{my|our|the} {accountant|boss|bookkeeper|partner|auditor} {wants|needs|asked|asks|is asking|would like} [to know|to see|for]',
    '{i m|im|i am} [just] trying to {see|work out|figure out|understand|get|check}, [i m|i am] interested in, i {keep forgetting|can t remember|don t remember}',
    '{if|when} you {can|could|don t mind}, if possible, {i d|i would} appreciate, {walk|run|take|talk} me through, read [me] out, outline, tally [up], lookup for',
    'happen to, by any chance, at all, of course, for goodness sake, on earth, the {hell|heck}, damn, bloody, lol, folks, guys, bot, perfect, awesome, got it',
    `{do ${WE} have|are there|is there} {many|much}, a lot of, lots of, how {bad|good|healthy} {is|are}`,
    // Having and being
    `{do|did|does} ${WE} [still|currently|even|actually] have [got], {have|ve} ${WE} [still] got, ${WE} {have|ve} got`,
    `do ${WE} {carry|hold|keep|offer|stock|use}, {are|am} ${WE} {holding|carrying|sitting on|looking at|at}, exist, exists`,
    'slipped, crept, ended up, wound up, racked up, run up, built up, accumulated, accrued, incurred, managed to, set to',
    'stuck, locked [up], hanging, floating [around], lying around, piled up, based, sitting [around], sit, sits, stand, stands, standing, lying, held, holding, holds, carrying, stored, kept, located, showing, shows, listed',
    'appear, appears, seem, seems, became, become, went, gone, {looks|look|looking} like, like, looking, out there, marked [as], flagged [as]',
    '{belonging|belong|belongs|relating|linked|attached|addressed} to, associated with, involving, in the name of',
    'on {file|record|the books|our books|my books}, in [the|our|my] {system|app|books|database|crm|catalog|catalogue|records|workspace}',
    // Emphasis
    'honestly, literally, simply, specifically, technically, officially, maybe, perhaps, possibly, kinda, please note, whatever, anywhere',
    'still, yet, already, really, actually, exactly, exact, precisely, roughly, approximately, approx, ballpark, again, also',
    'too, as well, then, even, basically, anyway, anymore, right, together, in general, successful, successfully',
    'whole, entire, full, complete list [of], different, distinct, unique, individual, single, existing, actual, various, separate',
    // Nouns that add nothing
    'alphabetically, [in] alphabetical order, a to z, {sorted|ordered} by name',
    'thing(s), stuff, data, records, entries, numbers, stats, results, name(s), level(s), size, bucket, range, period, table, situation',
    '{with|in} [a|the] status [of], status is, {net of|after|less} {returns|credit notes|credits}, {sort|kind} of',
    'ltd, limited, inc, llc, plc, corp, gmbh, co, mr, mrs, ms, dr',
  ].join(),
};

id: aesop-birds
title: Birds of a Feather
translation: 鸟儿的故事
collection: fables
cover: {color: blue, sprites: [peacock, owl]}
stories:
  - id: crow-who-played-eagle
    title: The Crow Who Played Eagle
    translation: 想当老鹰的乌鸦
    level: short
    source: Perry 2
    scenes: |
      @ meadow crow eagle lamb
      A crow watched an eagle lift a lamb. | 乌鸦看见老鹰抓起了一只小羊。
      "Easy! I can do better," he said. | 他说：“容易！我比他还行。”
      @ meadow crow sheep
      He dropped onto the biggest sheep. | 他扑到最大的那只羊身上。
      He flapped and flapped, but nothing happened. | 他拼命拍翅膀，羊却纹丝不动。
      Worse, his feet were stuck in the wool. | 更糟的是，他的爪子被羊毛缠住了。
      @ farm shepherd cage crow little-girl
      The shepherd took him home to his sister. | 牧童把他带回家给妹妹看。
      "What kind of bird is it?" she asked. | 妹妹问：“这是什么鸟？”
      "I call it a crow," he said. | 他说：“我看是乌鸦。”
      "But it thinks it is an eagle." | “可它自以为是老鹰。”
  - id: swallows-warning
    title: The Swallow's Warning
    translation: 燕子的忠告
    level: short
    source: Perry 39
    scenes: |
      @ field swallow sparrow farmer
      A farmer was planting flax seeds. | 农夫正在播种亚麻。
      "Eat them up, quickly!" said the swallow. | 燕子说：“快把种子吃掉！”
      "People make nets from that plant." | “人们会用这种植物织网的。”
      The other birds just laughed. | 别的鸟只是笑她。
      @ field swallow seedling sparrow robin
      Little green plants came up. | 小绿苗长出来了。
      "Pull them out! There is still time." | “把它们拔掉！还来得及。”
      "You worry too much," they said. | 他们说：“你太多心了。”
      So she moved under a friendly roof. | 燕子只好搬到一户好心人家的屋檐下。
      @ field sparrow tears net robin
      In autumn, the farmer made his net. | 秋天，农夫织好了网。
      Too late, the birds remembered her words. | 鸟儿们这才想起她的话，可已经晚了。
  - id: lark-and-her-chicks
    title: The Lark and Her Chicks
    translation: 云雀搬家
    level: medium
    source: Perry 325
    scenes: |
      @ field lark nest chick wheat
      A lark had her nest in a field of wheat. | 云雀把窝安在麦田里。
      The wheat was turning gold, and her chicks were still small. | 麦子渐渐黄了，可她的孩子们还小。
      "Listen to the farmer while I am out," she told them. | 她嘱咐孩子们：“我不在的时候，留心听农夫说什么。”
      @ field chick surprise wheat farmer
      That evening, the chicks were shaking. | 那天傍晚，小鸟们吓得直发抖。
      "He has asked his neighbours to cut the wheat!" | “他请邻居来割麦子了！”
      "Then there is no hurry," said their mother. | 妈妈说：“那就不用急。”
      And no neighbours came. | 邻居果然没有来。
      @ field lark chick chick wheat
      Next day, the chicks cried, "Now he has asked his cousins!" | 第二天，小鸟们叫道：“他又去请亲戚了！”
      "Eat your supper," said their mother. | 妈妈说：“安心吃晚饭吧。”
      No cousins came either. | 亲戚也没有来。
      @ field chick wheat farmer anger
      On the third day, the farmer said, "I'll cut it myself." | 第三天，农夫说：“我自己来割。”
      @ meadow lark chick chick
      "Now we must go," said the lark. | 云雀说：“这回我们得走了。”
      "When a man does his own work, it gets done." | “一个人打算自己动手，事情就真要办了。”
      By sunrise, the nest was empty. | 太阳升起时，鸟窝已经空了。
  - id: peacocks-wish
    title: The Peacock's Wish
    translation: 孔雀的心愿
    level: short
    source: Perry 509
    scenes: |
      @ garden peacock tears nightingale music
      The peacock heard the nightingale sing. | 孔雀听见夜莺在唱歌。
      He tried too, and everyone laughed. | 他也试着唱，大家都笑了。
      @ greek-temple peacock goddess
      So he went to the goddess Juno. | 于是他去找天后朱诺。
      "Why can't I have a voice like hers?" | “为什么我不能有她那样的嗓子？”
      "You have the finest tail," said Juno. | 朱诺说：“你有最美的尾巴。”
      "But I want both!" | “可我两样都想要！”
      @ greek-temple peacock eagle nightingale goddess
      "The eagle is strong, the nightingale sings." | “老鹰有力气，夜莺会唱歌。”
      "Each has one gift, and nobody has all." | “各有各的长处，谁也不能样样都占。”
      The peacock thought, then slowly opened his tail. | 孔雀想了想，慢慢展开了尾巴。
  - id: peacock-wants-crown
    title: The Peacock Wants a Crown
    translation: 孔雀想当王
    level: short
    source: Perry 219
    scenes: |
      @ forest peacock crown pigeon
      The birds met to choose a king. | 鸟儿们聚在一起选国王。
      The peacock spread his shining tail. | 孔雀展开了闪闪发光的尾巴。
      "Who looks more like a king?" he asked. | 他问：“还有谁比我更像国王？”
      "Nobody!" they cried. "Give him the crown!" | 大家喊：“没有！把王冠给他！”
      @ forest peacock crown crow question
      "One question," said a small crow. | 一只小乌鸦说：“我有个问题。”
      "Suppose the eagle comes to catch us." | “假如老鹰来抓我们。”
      "What will you do?" | “你打算怎么办？”
      @ forest peacock surprise crow pigeon
      The peacock opened his beak, then shut it. | 孔雀张了张嘴，又闭上了。
      The birds quietly put the crown away. | 鸟儿们悄悄把王冠收了起来。
  - id: swallow-and-crow
    title: The Swallow and the Crow
    translation: 燕子和乌鸦
    level: short
    source: Perry 229
    scenes: |
      @ garden swallow crow
      A swallow met a crow in spring. | 春天，燕子遇见了乌鸦。
      "Look at my smart, light feathers," she said. | 她说：“瞧我的羽毛，多轻巧，多漂亮。”
      "Yours are so thick and plain." | “你的又厚又难看。”
      The crow said nothing. | 乌鸦没有说话。
      @ forest swallow wind crow autumn-leaves
      Months passed, and a cold wind blew. | 几个月过去，冷风吹了起来。
      The swallow shook from head to tail. | 燕子从头到尾都在发抖。
      She had to leave for the south. | 她只好飞往南方。
      @ snow crow pine-tree
      "Your coat is fine in spring," he called. | 乌鸦喊道：“你的外衣只在春天好看。”
      "But mine is good all year round!" | “我的一年四季都管用！”
  - id: crow-and-swan
    title: The Crow and the Swan
    translation: 乌鸦和天鹅
    level: short
    source: Perry 398
    scenes: |
      @ pond crow swan
      A crow admired a swan's white feathers. | 乌鸦很羡慕天鹅洁白的羽毛。
      "It must be all that washing," he thought. | 他想：“准是因为她总在洗澡。”
      So he moved to the lake. | 于是他搬到了湖边。
      @ pond crow tears swan
      He washed in the morning and at night. | 他早上洗，晚上也洗。
      He ate water weeds, just like the swan. | 他还学着天鹅吃水草。
      He grew thinner, but no whiter. | 他越来越瘦，却一点儿也没变白。
      @ field crow corn sun
      At last, he flew back to the fields. | 最后，他飞回了田野。
      There he had a proper dinner. | 他在那儿好好吃了一顿。
      His black feathers shone in the sun. | 他的黑羽毛在阳光下闪闪发亮。
  - id: crow-among-pigeons
    title: The Crow Among the Pigeons
    translation: 混进鸽群的乌鸦
    level: short
    source: Perry 129
    scenes: |
      @ farm crow pigeon pigeon corn
      The pigeons got corn every day. | 鸽子们天天有玉米吃。
      A crow painted himself pale and joined them. | 乌鸦把自己涂成浅色，混了进去。
      He kept quiet, and nobody knew. | 他一声不吭，谁也没发觉。
      @ farm crow music pigeon anger
      One day, dinner was especially good. | 有一天，晚饭特别好吃。
      "Caw!" he cried happily. | 他高兴得叫了一声：“哇！”
      The pigeons chased him out at once. | 鸽子们立刻把他赶了出去。
      @ forest crow tears crow crow
      So he flew home to the crows. | 他只好飞回乌鸦群。
      "Who is this pale bird?" they said. | 乌鸦们说：“这只灰白的鸟是谁？”
      He wanted two homes, and now had none. | 他想要两个家，结果一个也没有了。
  - id: crow-who-was-too-big
    title: The Crow Who Was Too Big
    translation: 自大的乌鸦
    level: short
    source: Perry 123
    scenes: |
      @ field crow crow
      One crow grew bigger than his brothers. | 一只小乌鸦长得比兄弟们都大。
      "I am too fine for you," he said. | 他说：“你们可配不上我。”
      "I shall live with the great ravens." | “我要去和大渡鸦住在一起。”
      @ mountain crow surprise crow anger
      But the ravens did not know him. | 可渡鸦们不认识他。
      "What a tiny thing!" they said. | 他们说：“哪儿来的小不点儿！”
      "And what a funny voice! Go away." | “叫声还这么怪！走开。”
      @ field crow tears tree crow
      He flew back to his old tree. | 他飞回了原来那棵树。
      His brothers did not move up for him. | 兄弟们没有给他让位子。
      "Sorry," they said. "You're too fine for us." | 他们说：“抱歉，我们可配不上你。”
  - id: waiting-for-figs
    title: Waiting for Figs
    translation: 等无花果的乌鸦
    level: short
    source: Perry 126
    scenes: |
      @ garden crow tree
      A hungry crow found a fig tree. | 一只饥饿的乌鸦找到一棵无花果树。
      The figs were small, hard and green. | 果子又小又硬，还是青的。
      "I'll wait until they're ready," he said. | 他说：“我就等它们熟吧。”
      @ night-forest crow zzz tree
      He waited all day and all night. | 他等了一天一夜。
      He waited for a whole week. | 他等了整整一个星期。
      @ garden crow dizzy tree fox
      "Why are you so thin?" asked a fox. | 狐狸问：“你怎么瘦成这样？”
      "I am hoping for figs." | “我在盼着吃无花果呢。”
      "Hope is very nice," said the fox. | 狐狸说：“有盼头是好事。”
      "But it won't fill your stomach today!" | “可盼头填不饱今天的肚子呀！”
  - id: crow-and-string
    title: The Crow and the String
    translation: 脚上拴绳的乌鸦
    level: short
    source: Perry 131
    scenes: |
      @ cottage crow little-boy thread
      A boy had a pet crow. | 男孩养了一只乌鸦。
      He tied a long string to her leg. | 他在她的腿上拴了一根长绳。
      She had good food, but she was unhappy. | 她吃得很好，却不快乐。
      @ sky crow sun
      One day, the window was open. | 有一天，窗户开着。
      Off she flew, the string behind her. | 她拖着绳子飞了出去。
      "Free at last!" she sang. | 她唱道：“终于自由啦！”
      @ forest crow tears thread tree
      But the string caught in a tree. | 可是绳子缠在了树上。
      Round and round it went. | 绕了一圈又一圈。
      "Oh dear," she said. | 她说：“唉。”
      "I left the house, but brought the string!" | “我离开了那个家，却带来了这根绳！”
  - id: stork-and-cranes
    title: The Stork and the Cranes
    translation: 农夫和鹳
    level: short
    source: Perry 194
    scenes: |
      @ field stork crane crane
      Some cranes invited a stork to lunch. | 几只鹤请鹳去吃午饭。
      Lunch was a farmer's new seeds. | 午饭就是农夫刚播下的种子。
      Suddenly a net fell over them all. | 突然，一张网把他们全罩住了。
      @ field stork tears net farmer
      "Please let me go," begged the stork. | 鹳哀求道：“请放了我吧。”
      "I am not a crane. See my feathers?" | “我不是鹤，你看看我的羽毛。”
      "I am a good bird, kind to everyone." | “我是只好鸟，对谁都很好。”
      @ field stork crane farmer anger
      "That may be true," said the farmer. | 农夫说：“也许是这样。”
      "But I found you with the thieves." | “可我抓到你时，你正和小偷在一起。”
      "So you must go with them." | “那你就得跟他们一块儿走。”
  - id: geese-and-cranes
    title: The Geese and the Cranes
    translation: 鹅和鹤
    level: short
    source: Perry 228
    scenes: |
      @ meadow goose crane goose
      Geese and cranes shared a meadow. | 鹅和鹤在同一片草地上找食。
      The cranes ate a little, then stopped. | 鹤吃一点儿就不吃了。
      The geese ate from morning to night. | 鹅却从早吃到晚。
      "How thin you are!" they laughed. | 鹅笑道：“你们可真瘦！”
      @ meadow goose surprise crane hunter
      One day, some hunters came. | 一天，猎人来了。
      The light cranes rose into the sky. | 轻盈的鹤一下子飞上了天。
      @ meadow goose tears goose hunter
      The geese flapped and ran and flapped again. | 鹅拍着翅膀跑呀跑，又拍呀拍。
      But their feet never left the ground. | 可他们的脚怎么也离不开地面。
      The hunters just picked them up. | 猎人一弯腰就把他们抱走了。
  - id: farmer-and-empty-sling
    title: The Farmer and the Empty Sling
    translation: 农夫和鹤
    level: short
    source: Perry 297
    scenes: |
      @ field farmer crane crane
      Cranes kept eating a farmer's wheat. | 鹤总来吃农夫的麦子。
      He swung an empty sling at them. | 他拿着没装石头的投石索，朝他们挥舞。
      At first, they flew away in fear. | 起初，他们吓得飞走了。
      @ field farmer anger crane wheat
      But soon they saw it was only air. | 可他们很快发现，那只是吓唬人的。
      "Swing away!" they said, and went on eating. | “你尽管挥吧！”他们说着，继续吃。
      @ field farmer stones crane surprise
      So the farmer picked up some stones. | 于是农夫捡起了几块石头。
      Whizz! One flew past a crane's tail. | 嗖！一块石头擦着鹤的尾巴飞过。
      "Time to go," said the oldest crane. | 最老的鹤说：“该走了。”
      "This man has stopped pretending." | “这个人动真格的了。”
  - id: farmer-and-eagle
    title: The Farmer and the Eagle
    translation: 农夫和鹰
    level: medium
    source: Perry 296
    scenes: |
      @ field farmer net eagle
      A farmer found an eagle caught in a net. | 农夫发现一只鹰困在网里。
      "You are too beautiful for a cage," he said. | 他说：“你这么漂亮，不该关在笼子里。”
      He cut the ropes and watched it fly away. | 他割断绳子，看着它飞走了。
      @ field wall farmer zzz eagle
      Some days later, he sat down to rest beside an old wall. | 几天后，他靠着一堵旧墙坐下休息。
      High above, the eagle's sharp eyes saw a crack growing in it. | 高空中，鹰锐利的眼睛看见墙上的裂缝越来越大。
      It dived down and snatched the hat off his head. | 它俯冲下来，一把抓走了他头上的帽子。
      @ road farmer anger hat eagle
      "Is that how you thank me?" shouted the farmer. | 农夫喊：“你就是这样谢我的吗？”
      He jumped up and chased it across the field. | 他跳起来，一路追过田野。
      At last, the eagle let the hat fall. | 终于，鹰把帽子丢了下来。
      @ field stones farmer heart eagle
      Crash! Behind him, the wall fell down, just where he had been. | 轰！身后的墙塌了，正好砸在他刚才坐的地方。
      The farmer stood very still. | 农夫呆呆地站着。
      Then he looked up and waved his hat. | 然后他抬起头，朝鹰挥了挥帽子。
  - id: eagles-new-wings
    title: The Eagle's New Wings
    translation: 鹰的新翅膀
    level: short
    source: Perry 275
    scenes: |
      @ farm eagle tears hen hunter
      A hunter cut an eagle's feathers short. | 猎人剪短了鹰的羽毛。
      She had to live with the hens. | 她只能和母鸡住在一起。
      @ farm eagle heart old-man
      A kind neighbour bought her. | 一位好心的邻居把她买了下来。
      He let her feathers grow again. | 他让她的羽毛重新长好。
      She flew off and brought him a present. | 她飞出去，给他带回一份礼物。
      @ forest eagle fox
      "Give it to the hunter," said a fox. | 狐狸说：“你该送给猎人才对。”
      "The old man is your friend already." | “老人已经是你的朋友了。”
      "The hunter might catch you again." | “猎人却可能再来抓你。”
      "Perhaps," said the eagle. | 鹰说：“也许吧。”
      "But my thanks go to the kind one." | “可我只感谢对我好的人。”
  - id: doves-choose-king
    title: The Doves Choose a King
    translation: 鸽子选国王
    level: short
    source: Perry 486
    scenes: |
      @ sky dove dove hawk
      A hawk chased the doves every day. | 老鹰天天追鸽子。
      But they were always too quick for him. | 可鸽子飞得快，他总也追不上。
      @ farm hawk speech dove dove
      So he tried talking instead. | 于是他改用花言巧语。
      "Why live in fear? Make me your king." | “何必担惊受怕呢？让我当你们的国王吧。”
      "I will keep you safe from everyone." | “我会保护你们，谁也不敢来欺负。”
      The doves opened their door to him. | 鸽子们为他打开了门。
      @ farm hawk crown dove tears
      Then the new king asked for his dinner. | 新国王马上要吃晚饭。
      He wanted one dove every day. | 他每天要一只鸽子。
      "He could never catch us," they cried. | 鸽子们哭道：“他本来抓不到我们的。”
      "And we let him in ourselves!" | “是我们自己放他进来的！”
  - id: bat-takes-sides
    title: The Bat Takes Sides
    translation: 蝙蝠、鸟和野兽
    level: medium
    source: Perry 566
    scenes: |
      @ forest bat eagle lion
      Long ago, the birds and the beasts went to war. | 很久以前，鸟类和兽类打起仗来。
      The bat hung in a tree and waited to see who won. | 蝙蝠倒挂在树上，等着看谁会赢。
      @ sky bat eagle
      On the first day, the birds did well. | 第一天，鸟类占了上风。
      "Look at my wings," he told the eagle. "I am a bird!" | 他对老鹰说：“看我的翅膀，我是鸟！”
      @ savanna bat lion
      On the second day, the beasts did better. | 第二天，兽类占了上风。
      "Look at my fur," he told the lion. "I am a beast!" | 他对狮子说：“看我的毛，我是兽！”
      @ forest bat surprise eagle lion
      On the third day, the two sides made peace. | 第三天，双方讲和了。
      They had a party, and the bat came too. | 他们开了个庆祝会，蝙蝠也来了。
      "Here comes your friend," said the eagle. | 老鹰说：“你的朋友来了。”
      "Mine?" said the lion. "I thought he was yours!" | 狮子说：“我的？我还以为是你的呢！”
      @ cave bat tears
      Nobody wanted him, and he hid in a dark cave. | 谁都不要他，他只好躲进黑黑的山洞。
      Even now, he only comes out at night. | 直到现在，他也只在夜里出来。
  - id: bird-or-mouse
    title: Bird or Mouse?
    translation: 蝙蝠和黄鼠狼
    level: short
    source: Perry 172
    scenes: |
      @ night-forest bat weasel
      A bat fell down beside a weasel. | 蝙蝠掉在了黄鼠狼身边。
      "Good! I eat birds," said the weasel. | 黄鼠狼说：“好极了！我专吃鸟。”
      "But I have no feathers," said the bat. | 蝙蝠说：“可我没有羽毛呀。”
      "I am a mouse!" | “我是老鼠！”
      So the weasel let her go. | 黄鼠狼就把她放了。
      @ night-village bat surprise weasel
      Next night, a different weasel caught her. | 第二天夜里，另一只黄鼠狼抓住了她。
      "Good! I eat mice," he said. | 他说：“好极了！我专吃老鼠。”
      "Do mice have wings? I am a bird!" | “老鼠有翅膀吗？我是鸟！”
      @ night-sky bat moon
      He let her go too. | 他也把她放了。
      Quick thinking had saved her twice. | 她靠着机灵，两次保住了性命。
  - id: bird-who-sang-at-night
    title: The Bird Who Sang at Night
    translation: 夜里唱歌的鸟
    level: short
    source: Perry 48
    scenes: |
      @ night-cottage nightingale music cage
      A bird lived in a cage. | 一只小鸟住在笼子里。
      All day, she was silent. | 白天，她一声不响。
      She only sang when everyone was asleep. | 等大家都睡了，她才唱歌。
      @ night-village nightingale cage bat question
      "Why never by day?" asked a bat. | 蝙蝠问：“你为什么白天从来不唱？”
      "I once sang by day," she said. | 她说：“我以前是白天唱的。”
      "A man heard me and caught me." | “有人听见了，就把我抓住了。”
      "So now I am very careful." | “所以现在我特别小心。”
      @ night-village nightingale surprise cage bat
      The bat looked at the cage. | 蝙蝠看了看笼子。
      "Isn't it a little late for that?" | “现在才小心，是不是晚了点儿？”
  - id: swans-song
    title: The Swan's Song
    translation: 天鹅的歌
    level: short
    source: Perry 399
    scenes: |
      @ garden swan goose merchant
      A rich man bought two white birds. | 一个富人买了两只白色的鸟。
      The swan was for singing. | 天鹅是买来唱歌的。
      The goose was for dinner. | 鹅是买来做菜的。
      @ night-pond swan goose cook
      One dark night, the cook came outside. | 一个漆黑的夜晚，厨师走了出来。
      He felt a long neck and soft feathers. | 他摸到了长脖子和软软的羽毛。
      "Here's the goose," he said. | 他说：“鹅在这儿。”
      But it was the swan! | 可那是天鹅！
      @ night-cottage swan music cook surprise
      In the kitchen, she began to sing. | 到了厨房，她唱起歌来。
      "No goose sings like that!" cried the cook. | 厨师叫道：“鹅可唱不了这么好听！”
      He carried her gently back to the pond. | 他轻轻地把她抱回了池塘。
  - id: tortoise-wants-to-fly
    title: The Tortoise Wants to Fly
    translation: 乌龟学飞
    level: short
    source: Perry 230
    scenes: |
      @ meadow tortoise eagle
      "Teach me to fly," a tortoise begged. | 乌龟央求道：“教我飞吧。”
      "You have no wings," said the eagle. | 老鹰说：“你没有翅膀。”
      "I have four legs. I'll wave those!" | “我有四条腿，我可以扇腿呀！”
      He asked every day until she agreed. | 他天天来求，老鹰只好答应了。
      @ sky tortoise heart eagle
      She carried him high above the trees. | 她带着他飞到了树梢之上。
      "Now let go!" he shouted. | 他喊：“好了，松开吧！”
      He waved his legs as hard as possible. | 他使出全身力气扇动四条腿。
      @ meadow tortoise dizzy rock
      Down he fell, like a stone. | 他像石头一样掉了下来。
      Crack! went his beautiful shell. | 咔嚓！漂亮的壳摔裂了。
      After that, he was happy to walk. | 从那以后，他安心走路了。
  - id: eagle-crow-and-shell
    title: The Eagle, the Crow and the Shell
    translation: 老鹰和乌鸦
    level: short
    source: Perry 490
    scenes: |
      @ beach eagle clam
      An eagle found a fat shellfish. | 老鹰找到了一只肥美的海贝。
      But she could not open the shell. | 可她怎么也打不开壳。
      @ beach eagle clam crow idea
      "Let me help," said a crow. | 乌鸦说：“我来帮你出个主意。”
      "Fly up as high as you can." | “你尽量往高处飞。”
      "Then drop it on these rocks." | “再把它扔到这些石头上。”
      "How clever!" said the eagle. | 老鹰说：“真聪明！”
      @ sky eagle
      Up she went, higher than the clouds. | 她飞得比云还高。
      The shell fell and broke open. | 海贝掉下去，摔开了。
      @ beach eagle surprise shell crow
      It was a long way back down. | 飞回地面的路可真长。
      When she landed, the crow had finished lunch. | 等她落地，乌鸦已经把午饭吃完了。
  - id: one-swallow
    title: One Swallow
    translation: 一只燕子不是春
    level: short
    source: Perry 169
    scenes: |
      @ village young-man coat
      A young man spent all his money. | 一个年轻人花光了所有的钱。
      He had only his warm coat left. | 他只剩下一件暖和的大衣。
      @ village young-man idea swallow
      One sunny winter day, he saw a swallow. | 一个晴朗的冬日，他看见一只燕子。
      "Spring is here! Who needs a coat?" | “春天来了！谁还用得着大衣？”
      He sold it and bought a big lunch. | 他卖掉大衣，大吃了一顿。
      @ snow young-man tears swallow
      That night, the snow came back. | 那天夜里，又下起了雪。
      He found the swallow shaking with cold. | 他发现那只燕子冻得直哆嗦。
      "Oh, little bird," he said. | 他说：“唉，小鸟呀。”
      "We were both too early!" | “我们俩都太心急了！”
  - id: birds-three-lessons
    title: The Bird's Three Lessons
    translation: 小鸟的三句忠告
    level: medium
    source: Perry 627
    scenes: |
      @ garden man net nightingale
      A man caught a little nightingale in his garden. | 一个人在花园里捉到一只小夜莺。
      "I am too small to eat," she said. | 她说：“我太小了，不够你吃一口。”
      "Let me go, and I will teach you three things." | “放了我吧，我教你三个道理。”
      The man agreed. | 那人答应了。
      @ garden man nightingale speech
      "Never cry over what you have lost." | “不要为失去的东西难过。”
      "Never try to catch what you cannot reach." | “不要去追够不着的东西。”
      "And never believe what cannot be true." | “不要相信不可能的事。”
      He opened his hand, and she flew into a tree. | 他松开手，夜莺飞上了树。
      @ garden man tears tree nightingale
      "Silly man!" she sang. | 她唱道：“傻瓜！”
      "Inside me is a pearl as big as a melon!" | “我肚子里有一颗甜瓜那么大的珍珠！”
      The man burst into tears and started to climb. | 那人放声大哭，往树上爬去。
      @ garden man dizzy tree nightingale
      He fell straight into the roses. | 他一下子摔进了玫瑰丛。
      "You cried, you chased, and you believed," said the bird. | 小鸟说：“你难过了，你追了，你也信了。”
      "How could a melon fit inside me?" | “我的肚子哪里装得下甜瓜？”
      "You forgot all three lessons in one minute!" | “才一分钟，你就把三个道理全忘了！”

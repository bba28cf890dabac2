id: asian-and-american-tales
title: Tales from Near and Far
translation: 亚洲、美洲与大洋洲故事
collection: world-tales
cover: {color: blue, sprites: [toad, chipmunk]}
stories:
  - id: star-fruit-tree
    title: The Star Fruit Tree
    translation: 杨桃树
    level: long
    source: Vietnamese folk tale, The Star Fruit Tree
    scenes: |
      @ rice-field chinese-merchant chinese-farmer tree
      When their parents died, an older brother took the house and all the fields. | 父母去世后，哥哥占了房子和所有的田地。
      He left the younger one only a hut and a star fruit tree. | 他只留给弟弟一间草屋和一棵杨桃树。
      The young man cared for it well, and it was soon heavy with fruit. | 弟弟细心照料，树上很快挂满了果子。
      @ garden chinese-farmer tears tree eagle
      But one morning a huge bird came and began to eat. | 可是一天早上，一只大鸟飞来，吃起了杨桃。
      "Please stop," he begged. "That fruit is all I have." | 他恳求道：“别吃了，我只有这些果子呀。”
      "I'll pay in gold," said the bird. "Make a bag three hands long." | 大鸟说：“我用金子还你。去缝一个三拃长的口袋吧。”
      @ cave chinese-farmer gold gem eagle
      The next day it carried him over the sea to an island of treasure. | 第二天，大鸟驮着他飞过大海，来到一座宝岛。
      He filled his little bag and said, "Thank you. That's enough." | 他装满小口袋，说：“谢谢，这就够了。”
      @ rice-field chinese-farmer temple chinese-merchant surprise
      He built a good house and helped all his poor neighbours. | 他盖了好房子，还帮助了所有的穷邻居。
      When his brother heard the story, he could hardly breathe. | 哥哥听说了这件事，激动得气都喘不上来。
      "Take everything I own," he said. "Just give me that tree!" | 他说：“我的东西全给你，只要把那棵树给我！”
      @ garden chinese-merchant sack tree eagle
      The bird came again and made the same promise. | 大鸟又来了，许下了同样的话。
      But the older brother made a bag twelve hands long. | 可哥哥缝了一个十二拃长的大口袋。
      On the island he filled it, and then his pockets, and then his sleeves. | 到了岛上，他装满口袋，又装满衣兜，再塞满袖子。
      @ stormy-sea chinese-merchant sack eagle
      Halfway home, a wind rose, and the bird began to sink. | 飞到半路，起了大风，大鸟直往下沉。
      "You're too heavy! Drop some gold!" | “你太重了！快扔掉些金子！”
      "Not one piece!" he shouted, and he slid off into the sea. | “一块也不扔！”他喊着，滑进了海里。
      @ beach chinese-merchant tears
      The gold went to the bottom, and he very nearly went with it. | 金子沉到了海底，他自己也差一点跟着沉下去。
      All he had left was a tree, and the bird never came again. | 他只剩下了一棵树，大鸟再也没有来过。
  - id: toad-goes-to-heaven
    title: Toad Goes to Heaven
    translation: 蟾蜍告天
    level: long
    source: Vietnamese folk tale, The Toad Is Heaven's Uncle
    scenes: |
      @ desert toad sun
      Once it did not rain for three years, and every pond turned to dust. | 有一回，三年没下雨，池塘全都干成了土。
      "I'm going to speak to the King of Heaven about this," said Toad. | 蟾蜍说：“我要去找天帝评评理。”
      @ road toad crab bear tiger
      On the way he met Crab, Bee, Fox, Bear and Tiger. | 路上，他遇见了螃蟹、蜜蜂、狐狸、熊和老虎。
      They were all thirsty, so they all came too. | 大家都渴得要命，就都跟着去了。
      @ sky toad drum water-jar crab
      At the gate of heaven stood a drum and a jar of water. | 天门外有一面鼓和一口水缸。
      "Crab, get in the jar," said Toad. "The rest of you, hide." | 蟾蜍说：“螃蟹，你进缸里去。其余的都藏起来。”
      Then he jumped on the drum. Boom! Boom! | 然后他跳上了鼓：咚！咚！
      @ sky chinese-emperor anger rooster fox
      "A toad?" said the king. "Send my rooster to eat him." | 天帝说：“一只蟾蜍？叫我的公鸡去吃了他。”
      But Fox jumped out and chased the rooster away. | 可狐狸跳出来，赶跑了公鸡。
      The king sent his dog, and Bear sat on it. | 天帝派出天狗，熊一屁股坐在了它身上。
      @ sky chinese-general surprise bee tiger
      At last he sent the Thunder God, with his great axe. | 最后，他派出了手拿大斧的雷神。
      Bee stung him on the nose, so he jumped into the jar. | 蜜蜂蜇了他的鼻子，他赶紧跳进水缸。
      Crab pinched him, so he jumped out again, right in front of Tiger. | 螃蟹夹了他一下，他又跳出来，正好落在老虎面前。
      @ sky chinese-emperor toad
      "Enough!" cried the king. "Dear Uncle Toad, what can I do for you?" | 天帝叫道：“别打了！亲爱的蟾蜍舅舅，您有什么事？”
      "We need rain, sir. Everything down there is dying." | “我们需要雨，下面什么都快干死了。”
      The king looked down and was ashamed, for he had simply forgotten. | 天帝往下一看，很是惭愧，原来他把这事忘了。
      "You needn't come all this way next time," he said quickly. "Just call." | 他连忙说：“下回您不用大老远跑来，叫一声就行。”
      @ rice-field toad music rain
      The friends went home through the pouring rain. | 伙伴们冒着大雨回了家。
      And in Vietnam, when the toad calls, people still look for their umbrellas. | 直到今天，在越南，蟾蜍一叫，人们就去找雨伞。
  - id: bamboo-with-hundred-joints
    title: The Bamboo with a Hundred Joints
    translation: 百节竹
    level: medium
    source: Vietnamese folk tale, The Hundred-Knot Bamboo Tree
    scenes: |
      @ rice-field chinese-young-man chinese-merchant
      "Work for three years," said a rich man, "and marry my daughter." | 财主说：“给我干三年活，我就把女儿嫁给你。”
      His servant worked hard, but the rich man did not mean it. | 长工拼命干活，可财主并不是真心的。
      "First bring me a bamboo with a hundred joints," he said. | 他说：“你先找一根有一百节的竹子来。”
      @ bamboo-forest chinese-young-man tears chinese-immortal
      The young man searched all day, but none was long enough. | 小伙子找了一整天，没有一根够长。
      Then an old man appeared. "Cut a hundred pieces," he said. | 这时，一位老人出现了，说：“砍一百个竹节来。”
      "Now say, 'Stick together!' To undo it, say, 'Come apart!'" | “说‘合起来’就能接上，说‘分开’就能拆开。”
      @ rice-field chinese-young-man sticks chinese-merchant feast
      When he got back, the daughter was about to marry another man! | 他回来时，财主正要把女儿嫁给别人！
      "I asked for one bamboo, not firewood," laughed the rich man. | 财主笑道：“我要的是一根竹子，不是柴火。”
      "Stick together!" said the young man, and up it rose. | 小伙子说：“合起来！”竹子一下立了起来。
      @ rice-field chinese-young-man bamboo chinese-merchant tears
      The rich man grabbed it, and he stuck to it too. | 财主伸手去抓，也被粘在了上面。
      "Let me go! I'll keep my promise!" | “放开我！我说话算数！”
      @ rice-field chinese-young-man heart chinese-woman bamboo
      "Come apart," said the young man, and he married that very day. | 小伙子说：“分开。”当天他就成了亲。
  - id: watermelon-island
    title: The Watermelon Island
    translation: 西瓜岛
    level: medium
    source: Vietnamese legend, Mai An Tiem
    scenes: |
      @ chinese-palace chinese-emperor anger chinese-young-man
      "All I have comes from my own two hands," said a prince. | 一位王子说：“我的一切都是靠自己的双手得来的。”
      This made the king angry. | 国王听了很生气。
      "Then see what your hands can do on an empty island!" | “那就到荒岛上去，看你的双手能做什么！”
      @ beach chinese-young-man chinese-woman bird beans
      The prince and his wife lived there on fish and wild plants. | 王子和妻子在岛上靠鱼和野菜过活。
      One day, a bird dropped some black seeds. | 一天，一只鸟丢下几粒黑色的种子。
      "If birds can eat this, so can we," he said, planting them. | “鸟能吃，我们也能吃。”他把种子种了下去。
      @ beach chinese-young-man heart watermelon melon
      They grew into big green balls, red and sweet inside. | 地里结出了绿色的大圆球，里面又红又甜。
      He cut his name on some and put them in the sea. | 他在一些瓜上刻下名字，放进海里。
      Soon ships were coming to trade rice for more. | 不久，就有船来用大米换瓜了。
      @ chinese-palace chinese-emperor watermelon chinese-young-man
      At last one fruit reached the king, who read{red} the name. | 终于，有个瓜到了国王手里，他看见了上面的名字。
      "He was right," he said, and he sent a ship for him. | “他说得对。”国王派船把他接了回来。
      And that is how watermelons came to Vietnam. | 越南从此就有了西瓜。
  - id: monkey-and-turtle
    title: The Monkey and the Turtle
    translation: 猴子和乌龟种香蕉
    level: medium
    source: Philippine folk tale, The Monkey and the Turtle
    scenes: |
      @ river monkey palm-tree turtle
      Monkey and Turtle found a banana tree and cut it in half. | 猴子和乌龟捡到一棵香蕉树，把它分成两半。
      Monkey grabbed the top, because it had all the leaves. | 猴子抢了上半截，因为叶子都在上面。
      His half soon died, but Turtle's half had the roots. | 他那半截很快枯了，乌龟那半截却有根。
      @ jungle monkey banana palm-tree turtle
      It grew tall and was covered in bananas. | 它长得高高的，结满了香蕉。
      "I'll pick them for you," said Monkey. | 猴子说：“我来帮你摘。”
      But he ate them all and threw down the skins. | 可他把香蕉全吃了，只扔下皮来。
      So Turtle put thorns around the tree. | 乌龟就在树下插满了刺。
      @ jungle monkey anger turtle
      "Ouch!" cried Monkey, and he caught her. | “哎哟！”猴子大叫着抓住了她。
      "Shall I drop you off the mountain, or into the river?" | “我是把你扔下山，还是扔进河里？”
      "The mountain, please!" begged Turtle. "Anything but the river!" | 乌龟哀求道：“扔下山吧！千万别扔进河里！”
      Monkey threw her as far into the water as he could. | 猴子使足力气，把她远远地扔进了水里。
      @ river monkey surprise turtle heart
      Up came a small, smiling head. | 水面上冒出一个笑眯眯的小脑袋。
      "Thank you, Monkey. This is where I live!" | “谢谢你，猴子。这儿就是我的家！”
  - id: why-pineapple-has-eyes
    title: Why the Pineapple Has Eyes
    translation: 菠萝为什么有许多眼睛
    level: short
    source: Philippine folk tale, The Legend of the Pineapple
    scenes: |
      @ cottage girl woman
      Pina never looked for anything. | 皮娜从来不肯自己找东西。
      "I can't see it," she always said. | 她总是说：“我没看见。”
      @ cottage girl question woman bed
      One day, her mother was ill. | 一天，妈妈病了。
      "Please cook some rice, Pina." | “皮娜，煮点饭吧。”
      "I can't see the spoon!" | “我没看见勺子！”
      "Oh, I wish you had a hundred eyes!" | “唉，但愿你长一百只眼睛！”
      @ garden woman tears
      The house went quiet. Pina was gone. | 屋里静了下来，皮娜不见了。
      @ garden woman pineapple
      Later, a new fruit grew in the garden. | 后来，园子里长出一种新果子。
      It had eyes all over it. | 它浑身都是眼睛。
      Her mother loved it and called it Pina. | 妈妈很疼爱它，叫它“皮娜”。
      We call it the pineapple. | 我们叫它菠萝。
  - id: mouse-deer-and-kings-drum
    title: Mouse Deer and the King's Drum
    translation: 小鼷鹿和国王的鼓
    level: short
    source: Malay folk tale, Sang Kancil and the King's Gong
    scenes: |
      @ jungle fawn surprise tiger
      Tiger found Mouse Deer under a tree. | 老虎在树下找到了小鼷鹿。
      "You are my lunch!" he said. | 他说：“你就是我的午饭！”
      @ jungle fawn idea tree bee
      Mouse Deer saw a bees' nest above. | 小鼷鹿看见头顶有个蜂窝。
      "Not now. I'm guarding the king's drum." | “现在不行，我在看守国王的鼓。”
      "It makes the sweetest sound in the world." | “它的声音是世上最好听的。”
      "Let me hit it once," begged Tiger. | 老虎央求道：“让我敲一下吧。”
      "All right, but wait until I'm far away." | “好吧，不过要等我走远了再敲。”
      @ jungle tiger surprise bee bee
      Tiger waited, and then he hit it hard. | 老虎等了一会儿，使劲一敲。
      @ river tiger tears bee
      He spent the whole day in the river! | 结果，他在河里躲了一整天！
  - id: gold-from-banana-leaves
    title: Gold from Banana Leaves
    translation: 香蕉叶上的金子
    level: medium
    source: Burmese folk tale, The Old Alchemist
    scenes: |
      @ cottage indian-man pot indian-woman tears
      A young man spent every day trying to turn mud into gold. | 一个年轻人整天琢磨着把泥土变成金子。
      Soon his wife had no money for food. | 很快，妻子连买米的钱都没有了。
      @ desert-town indian-man indian-old-man
      Her father came to see him. | 岳父来找他。
      "I know the secret," he whispered. "But I need one thing." | 岳父小声说：“我知道秘诀，只是还缺一样东西。”
      "It's the silver dust from banana leaves, a whole kilo of it." | “就是香蕉叶上的银粉，要整整一公斤。”
      "And you must grow the plants yourself." | “而且香蕉必须是你亲手种的。”
      @ field indian-man palm-tree banana indian-woman
      Each leaf had only a tiny bit. | 每片叶子上只有一丁点儿。
      So the young man planted field after field, for seven years. | 年轻人就种了一块又一块地，一种就是七年。
      At last he ran to the old man with the dust. | 终于，他捧着银粉跑去找岳父。
      @ cottage indian-man surprise gold indian-old-man
      "Daughter, what did you do with the bananas?" asked her father. | 岳父问：“女儿，那些香蕉你怎么处理的？”
      "I sold them," she said, and she brought out bags of coins. | “我卖了。”她说着，搬出一袋袋金币。
      "There, my son," he smiled. "You have turned mud into gold." | 岳父笑了：“瞧，孩子，你已经把泥土变成金子了。”
  - id: how-camel-lost-his-antlers
    title: How the Camel Lost His Antlers
    translation: 骆驼的角
    level: short
    source: Mongolian folk tale, The Camel and the Deer
    scenes: |
      @ desert two-hump-camel
      Long ago, Camel had beautiful antlers. | 很久以前，骆驼长着漂亮的角。
      Deer had none at all. | 鹿却没有角。
      @ pond two-hump-camel fawn
      "I'm going to a party," said Deer. | 鹿说：“我要去参加聚会。”
      "May I borrow them for one night?" | “能把角借我一个晚上吗？”
      "Bring them back here tomorrow," said kind Camel. | 好心的骆驼说：“明天到这儿来还我。”
      @ forest deer sparkles
      Everyone said Deer looked wonderful. | 大家都夸鹿漂亮极了。
      So he ran off into the forest. | 他就跑进森林，不回来了。
      @ pond two-hump-camel question
      Now Camel looks up whenever he drinks. | 现在，骆驼每次喝水都要抬头望一望。
      He is still waiting for Deer. | 他还在等鹿呢。
      @ forest deer
      And Deer's antlers fall off every year. | 鹿的角每年都会掉一次。
      They were never really his. | 因为那本来就不是他的。
  - id: rabbit-in-moon
    title: The Rabbit in the Moon
    translation: 月亮上的兔子
    level: short
    source: Mexican legend, Quetzalcoatl and the Rabbit
    scenes: |
      @ night-sky traveller tears
      A god walked the earth as a man. | 一位天神变成凡人，在大地上行走。
      By night, he was tired and hungry. | 到了夜里，他又累又饿。
      @ night-sky traveller rabbit herb
      A little rabbit offered him some grass. | 一只小兔子请他吃草。
      "Thank you, but I can't eat that." | “谢谢，可我不能吃草。”
      "Then eat me," she said. "Don't go hungry." | 兔子说：“那就吃我吧，别饿着。”
      @ night-sky traveller heart rabbit moon
      The god lifted her gently, up and up. | 天神轻轻托起她，越举越高。
      He pressed her shape on the moon. | 他把她的身影印在月亮上。
      Then he put her safely down. | 然后又把她好好地放回地面。
      "Now everyone will remember your kind heart." | “从此，人人都会记得你的善良。”
  - id: raven-brings-light
    title: Raven Brings the Light
    translation: 渡鸦带来光明
    level: long
    source: Haida legend, Raven Steals the Light
    scenes: |
      @ night-forest crow dizzy tree
      In the beginning, the whole world was dark. | 起初，整个世界都是黑的。
      Raven was tired of flying into trees and eating things he could not see. | 渡鸦老是撞到树上，吃东西也看不见，他受够了。
      @ night-village crow house old-man
      One day, outside a house by the river, he heard an old man singing. | 一天，他在河边一座房子外面，听见一个老人在唱歌。
      "I have a box in a box in a box, and all the light is mine." | “我有盒子套盒子套盒子，所有的光都是我的。”
      Raven went round and round that house, but he could not find a door. | 渡鸦绕着房子转了又转，就是找不到门。
      @ night-pond young-woman bucket leaf
      So he waited until the old man's daughter came to get water. | 他就等着老人的女儿出来打水。
      He turned himself into a tiny pine needle, and she drank him down. | 他变成一根小小的松针，被她喝了下去。
      @ night-cottage old-man heart baby young-woman
      Some time later, she had a baby boy with bright black eyes. | 过了些日子，她生下一个眼睛乌亮的男孩。
      His nose was rather long, but his grandfather loved him more than anything. | 他的鼻子有点长，可外公爱他胜过一切。
      @ night-cottage old-man baby tears chest
      The baby pointed at the biggest box and screamed. | 娃娃指着最大的盒子大哭大叫。
      "No," said the old man, but after three days of screaming, he said yes. | 老人说：“不行。”可娃娃哭了三天，他只好答应了。
      Then the baby wanted the next box, and the next. | 接着，娃娃又要里面的盒子，一个又一个。
      At last only one was left, and it was glowing. | 最后只剩下一个，正透着光。
      "Just for a moment," said his grandfather, and he took out a shining ball. | “只能玩一小会儿。”外公取出了一个亮闪闪的球。
      @ night-cottage old-man surprise flying-crow golden-ball
      At once the baby had wings and a beak! | 娃娃立刻长出了翅膀和尖嘴！
      Raven caught the ball and shot up through the smoke hole in the roof. | 渡鸦叼住光球，从屋顶的烟洞冲了出去。
      @ mountain flying-crow sun
      Some pieces broke off and became the moon and the stars. | 掉下来的碎片变成了月亮和星星。
      He threw the rest into the sky, and it was the first morning. | 他把剩下的抛上天空，世上有了第一个早晨。
      @ river old-man heart young-woman sun
      The old man was cross, until he saw his daughter's face for the first time. | 老人很生气，可他一转身，头一回看见了女儿的脸，气就消了。
  - id: how-chipmunk-got-his-stripes
    title: How Chipmunk Got His Stripes
    translation: 花栗鼠的条纹
    level: medium
    source: Iroquois folk tale, Chipmunk and Bear
    scenes: |
      @ forest bear chipmunk
      "I can do anything," said Bear, turning over a huge log. | 熊掀翻一根大木头，说：“我什么都做得到。”
      "Can you stop the sun from rising?" asked Chipmunk. | 花栗鼠问：“你能让太阳不升起来吗？”
      "Of course. Tomorrow it will not come up." | “当然，明天它就不会升起来。”
      @ night-forest bear chipmunk
      They sat side by side all night, facing east. | 他们面朝东方，并排坐了一整夜。
      "The sun will not come up," said Bear, over and over. | 熊一遍遍地说：“太阳不会升起来。”
      "The sun will come up," whispered Chipmunk. | 花栗鼠小声说：“太阳会升起来。”
      @ forest bear anger chipmunk sun
      And up it came. | 太阳果然升起来了。
      Chipmunk rolled about laughing. "Silly Bear! Big, silly Bear!" | 花栗鼠笑得直打滚：“笨熊！大笨熊！”
      Down came a heavy paw on top of him. | 一只沉重的熊掌按住了他。
      "Please lift it a little," he squeaked, "so I can say sorry." | 他吱吱地说：“请抬起一点，好让我道歉。”
      @ forest bear chipmunk surprise hole
      Bear did, and Chipmunk ran for his hole. | 熊刚一抬掌，花栗鼠就往洞里跑。
      Three long claws just caught his back. | 三根长爪子正好划过他的背。
      He still wears the stripes, and he never teases anyone now. | 他背上至今留着条纹，再也不取笑别人了。
  - id: earth-on-turtles-back
    title: The Earth on Turtle's Back
    translation: 龟背上的大地
    level: medium
    source: Iroquois legend, Sky Woman
    scenes: |
      @ sky young-woman surprise tree
      Long ago, there was only sky above and water below. | 很久以前，上面只有天，下面只有水。
      One day, a woman fell through a hole in the sky. | 一天，一个女人从天上的洞里掉了下来。
      She had some seeds in her hand. | 她手里攥着一把种子。
      @ sea swan young-woman turtle
      Two swans caught her, and Great Turtle offered his back. | 两只天鹅接住了她，大龟让她站在自己背上。
      "She needs earth," said the animals. "There's some under the water." | 动物们说：“她需要泥土，水底下有。”
      @ underwater duck beaver
      Duck dived, but it was too deep. | 鸭子潜了下去，可是水太深了。
      Beaver dived, and he came back with nothing too. | 河狸潜了下去，也空着手回来了。
      "I'll try," said little Muskrat. | 小麝鼠说：“我来试试。”
      @ sea brown-mouse dizzy turtle
      She was gone for a very long time. | 她去了很久很久。
      At last she floated up, with one paw tightly closed. | 终于，她浮了上来，一只爪子攥得紧紧的。
      In it was a tiny bit of mud. | 里面是一丁点儿泥。
      @ meadow young-woman corn tree deer
      They put it on Turtle's back, and it grew into the world. | 大家把泥放在龟背上，它越长越大，成了大地。
      The woman opened her hand, and the first green things began. | 女人张开手，世上就有了最早的草木。
  - id: grandmother-spider-brings-fire
    title: Grandmother Spider Brings Fire
    translation: 蜘蛛奶奶取火
    level: medium
    source: Cherokee legend, The First Fire
    scenes: |
      @ night-pond tree fire lightning
      The world was cold, until lightning hit a tree on an island. | 世界本来很冷，直到闪电击中了岛上的一棵树。
      The animals could see the smoke across the water. | 动物们隔着水望见了烟。
      But who could bring the fire home? | 可是谁能把火带回来呢？
      @ night-pond crow owl fire
      Raven flew over, and the heat turned his feathers black. | 渡鸦飞了过去，羽毛被烤黑了。
      Owl looked in, and the ashes made white rings round his eyes. | 猫头鹰往里一看，眼睛周围被灰烫出了白圈。
      Snake swam across, and he came back as dark as coal. | 蛇游了过去，回来时黑得像炭。
      @ night-pond bear spider
      After that, all the big animals had reasons not to go. | 这以后，大个子动物们个个都有不去的理由。
      "I'll go," said Grandmother Water Spider. | 水蜘蛛奶奶说：“我去吧。”
      "You? How will you carry it?" | “你？你怎么拿呢？”
      @ night-pond spider bowl flame
      She spun a little bowl and fixed it on her back. | 她用丝织了一只小碗，固定在背上。
      She ran across the water and put in one tiny coal. | 她跑过水面，往碗里放了一小块火炭。
      @ night-forest spider fire bear rabbit
      One was enough, and we have had fire ever since. | 一小块就够了，从此我们就有了火。
      She still has the bowl on her back. | 那只小碗至今还在她的背上。
  - id: maui-slows-sun
    title: Maui Slows the Sun
    translation: 毛伊捉太阳
    level: long
    source: Maori legend, Maui and the Sun
    scenes: |
      @ beach young-man anger sun
      Long ago, the sun raced across the sky, and the days were very short. | 很久以前，太阳在天上跑得飞快，白天短极了。
      There was no time to fish, to plant or even to finish a meal. | 人们来不及捕鱼，来不及种地，连一顿饭都吃不完。
      "I'm tired of eating in the dark," said Maui. "Let's catch the sun." | 毛伊说：“我受够了摸黑吃饭，我们去捉太阳吧。”
      @ village young-man man rope
      "Nobody can go near him," said his brothers. "He'll burn us up." | 哥哥们说：“谁也靠近不了他，他会把我们烧焦的。”
      But Maui showed them how to twist leaves into strong ropes. | 毛伊却教他们把叶子搓成结实的绳子。
      @ night-sky young-man man rope
      They travelled east, walking only at night, so that the sun would not see. | 他们往东走，只在夜里赶路，免得被太阳看见。
      At last they reached the great hole where he slept. | 终于，他们来到了太阳睡觉的大坑边。
      They built walls of clay to hide behind and spread their ropes over it. | 他们垒起土墙藏身，把绳套张在坑口。
      "Wait until his head and shoulders are through," whispered Maui. | 毛伊小声说：“等他的头和肩膀都钻进来再动手。”
      @ mountain young-man man rope sun
      The ground grew warm, then hot, and up came the sun. | 地面渐渐变暖，变烫，太阳升上来了。
      The brothers shook with fear, but they held on. | 哥哥们吓得发抖，却没有松手。
      "Now!" shouted Maui, and the ropes pulled tight. | 毛伊大喊：“拉！”绳子一下收紧了。
      @ mountain young-man rope sun anger
      The sun roared and fought, and Maui ran at him with his magic bone. | 太阳咆哮着挣扎，毛伊举着神骨冲了上去。
      "Why are you doing this?" cried the sun. | 太阳叫道：“你们为什么要这样？”
      "Because you go too fast, and our people are hungry. Promise to slow down!" | “因为你跑得太快，我们的族人都在挨饿。答应我，走慢些！”
      By now the sun was too tired to run anyway, and he promised. | 这时太阳已经累得跑不动了，就答应了。
      @ beach young-man heart fish sun
      That day was long enough for fishing, planting and three whole meals. | 那一天长得够捕鱼、种地，还能吃上整整三顿饭。
      When rays shine down through the clouds, you can still see Maui's ropes. | 每当阳光穿过云层一道道照下来，你还能看见毛伊的绳子。

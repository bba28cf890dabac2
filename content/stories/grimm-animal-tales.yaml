id: grimm-animal-tales
title: Grimm's Birds and Beasts
translation: 格林童话·动物篇
collection: grimm
cover: {color: green, sprites: [wolf, little-goat]}
stories:
  - id: wolf-and-seven-kids
    title: The Wolf and the Seven Little Goats
    translation: 狼和七只小羊
    level: medium
    source: KHM 5
    scenes: |
      @ cottage goat little-goat little-goat
      Mother Goat was going out to find food. | 羊妈妈要出门去找吃的。
      "Don't let the wolf in," she told her seven children. | 她叮嘱七个孩子：“别让狼进来。”
      "He has a rough voice and black feet." | “他的嗓子粗，爪子黑。”
      @ meadow wolf door little-goat
      Soon the wolf knocked, but they knew his voice. | 不久狼来敲门，可小羊们听出了他的声音。
      So he made his voice soft and his feet white. | 于是他把嗓子变细，把爪子抹白。
      This time, they opened the door. | 这一回，小羊们开了门。
      @ cottage wolf clock little-goat surprise
      The wolf swallowed six of them whole. | 狼把六只小羊囫囵吞了下去。
      Only the youngest was safe, hidden in the clock. | 只有最小的那只躲在大钟里，没被找到。
      @ meadow goat scissors wolf zzz
      Mother Goat found the wolf asleep under a tree. | 羊妈妈发现狼正在树下睡大觉。
      Snip, snip! Out jumped her children, alive and well. | 咔嚓，咔嚓！孩子们活蹦乱跳地出来了。
      She put stones in their place and sewed him up. | 她往狼肚子里装上石头，又缝好了。
      @ meadow goat little-goat heart well
      The thirsty wolf went to the well and fell in. | 口渴的狼走到井边，一头栽了下去。
      And the little goats danced around their mother. | 小羊们围着妈妈跳起了舞。
  - id: cat-and-mouse-keep-house
    title: The Cat and the Mouse Keep House
    translation: 猫和老鼠做朋友
    level: medium
    source: KHM 2
    scenes: |
      @ cottage cat mouse pot
      A cat and a mouse once lived together. | 从前，猫和老鼠住在一起。
      They hid a pot of butter in the church for winter. | 他们把一罐黄油藏在教堂里，留着过冬。
      @ village cat heart pot
      "I must visit my cousin's new baby," said the cat. | 猫说：“我得去看看表姐刚生的宝宝。”
      But she went to the church and licked the butter. | 其实她是去教堂舔黄油了。
      @ cottage cat mouse question
      "What is the baby's name?" asked the mouse. | 老鼠问：“宝宝叫什么名字？”
      "Top Off," said the cat. | 猫说：“叫‘没了皮’。”
      The next baby was called Half Gone. | 第二个宝宝叫“去一半”。
      The third was called All Gone. | 第三个叫“一扫光”。
      "What strange names!" thought the mouse. | 老鼠想：“这些名字真奇怪！”
      @ snow mouse surprise pot cat
      Winter came, and they went to get the pot. | 冬天到了，他们去取罐子。
      It was empty! | 罐子竟是空的！
      "Now I understand," cried the mouse. "Top Off, Half Gone..." | 老鼠叫道：“我明白了！没了皮，去一半……”
      @ snow cat anger mouse
      "Not another word!" said the cat, and she sprang. | “不许再说！”猫说着扑了过去。
      No mouse has trusted a cat since. | 从那以后，老鼠再也不相信猫了。
  - id: fox-and-cat
    title: The Fox and the Cat
    translation: 狐狸和猫
    level: medium
    source: KHM 75
    scenes: |
      @ forest cat fox
      One morning, a cat met a fox in the forest. | 一天早上，猫在森林里遇见了狐狸。
      "Good day, Mr Fox. How are you?" she said politely. | 她有礼貌地说：“您好，狐狸先生，近来好吗？”
      The fox looked at her from head to foot. | 狐狸把她从头到脚打量了一番。
      "You poor little mouse catcher! How many tricks do you know?" | “你这个捉老鼠的小可怜！你会几样本领？”
      @ forest cat fox sparkles sack
      "Only one," said the cat. "I can climb a tree." | 猫说：“只会一样，我会爬树。”
      "Is that all?" he laughed. "I know a hundred." | 狐狸笑道：“就这个？我会一百样。”
      "And I have a whole bag of clever ideas, too." | “我还有满满一口袋妙计呢。”
      @ forest fox surprise dog hunter
      Just then, a hunter came along with four dogs. | 就在这时，猎人带着四条狗来了。
      The cat ran up a tree and hid in the leaves. | 猫蹿上树，藏进了树叶里。
      "Open your bag, Mr Fox!" she called. "Open your bag!" | 她喊：“狐狸先生，打开你的口袋！快打开呀！”
      @ forest cat tree fox tears
      But the dogs had already caught him. | 可是猎狗已经把狐狸捉住了。
      "Oh, Mr Fox," sighed the cat. "A hundred tricks!" | 猫叹了口气：“唉，狐狸先生，你有一百样本领呢！”
      "If only one of them had been climbing." | “要是有一样是爬树就好了。”
  - id: straw-coal-and-bean
    title: The Straw, the Coal and the Bean
    translation: 麦草、煤块和豆子
    level: medium
    source: KHM 18
    scenes: |
      @ cottage wheat coal beans
      A straw, a coal and a bean escaped from a kitchen. | 麦草、煤块和豆子从厨房里逃了出来。
      "That old woman nearly cooked me!" said the bean. | 豆子说：“那个老太太差点儿把我煮了！”
      "Come on, friends, let's see the world together." | “走吧，朋友们，我们一起去闯世界。”
      @ river wheat coal beans
      Soon they came to a stream with no bridge. | 不久，他们来到一条没有桥的小溪边。
      "I'll lie across it," said the straw. "Walk over me." | 麦草说：“我横躺过去，你们从我身上走。”
      The hot coal marched out first. | 滚烫的煤块头一个走了上去。
      Halfway over, he saw the water and stopped in fear. | 走到一半，他看见溪水，吓得不敢动了。
      The straw burned in two, and both fell in. Hiss! | 麦草被烧成两截，他俩都掉进了水里。嘶！
      @ river beans surprise
      The bean laughed so hard that she burst. | 豆子笑得太厉害，把肚皮都笑破了。
      @ river tailor needle thread beans
      Luckily, a kind tailor was resting nearby. | 幸好，一位好心的裁缝正在旁边休息。
      He sewed her up, but he only had black thread. | 他把豆子缝好了，可他只有黑线。
      That is why beans have a black line today. | 所以直到今天，豆子身上还有一道黑缝。
  - id: old-sultan
    title: Old Sultan
    translation: 老狗苏丹
    level: medium
    source: KHM 48
    scenes: |
      @ farm farmer dog tears
      Old Sultan the dog had lost all his teeth. | 老狗苏丹的牙全掉光了。
      "He's no use now," said the farmer. "He must go." | 农夫说：“他没用了，不能再留着。”
      @ forest dog wolf idea
      Sultan told his friend the wolf, who had a plan. | 苏丹告诉了他的朋友狼，狼想出一个主意。
      @ field wolf baby dog
      Next day, the wolf gently carried off the farmer's baby. | 第二天，狼轻轻叼走了农夫的宝宝。
      Sultan ran after him and brought the baby back. | 苏丹追上去，把宝宝带了回来。
      "Good dog!" cried the farmer. "Stay with us for ever!" | 农夫叫道：“好样的！永远留在我们家吧！”
      @ farm wolf anger dog sheep
      "Now let me steal a sheep," said the wolf. | 狼说：“现在让我偷只羊吧。”
      Sultan said no, so the wolf called him to fight. | 苏丹不答应，狼就约他决斗。
      @ forest dog cat wolf surprise
      Sultan came with a lame cat, her tail held high. | 苏丹带来一只瘸腿猫，猫的尾巴翘得高高的。
      "A sword!" thought the wolf, and he hid. | 狼心想：“是一把剑！”赶紧躲了起来。
      Afterwards he felt so silly that he made friends again. | 事后他羞得不行，又跟苏丹和好了。
  - id: wolf-meets-a-man
    title: The Wolf Meets a Man
    translation: 狼和人
    level: medium
    source: KHM 72
    scenes: |
      @ forest wolf fox
      "No animal is as strong as a man," said the fox. | 狐狸说：“什么动物都没有人厉害。”
      "Show me one, and I'll jump on him!" said the wolf. | 狼说：“让我见一个，我准把他扑倒！”
      @ road wolf fox old-man
      They waited by the road, and an old soldier passed. | 他们等在路边，一个老兵走了过去。
      "Is that a man?" "No, he was one once." | “那是人吗？”“不，他从前是。”
      @ road wolf fox little-boy
      Next came a boy on his way to school. | 接着来了一个去上学的男孩。
      "Is that a man?" "No, he will be one." | “那是人吗？”“不，他将来才是。”
      @ road wolf hunter
      Then came a hunter. "That is a man," said the fox. | 这时来了个猎人。狐狸说：“这才是人。”
      The wolf jumped out. Bang! Bang! | 狼跳了出去。砰！砰！
      @ forest wolf dizzy fox
      He came limping back. | 他一瘸一拐地回来了。
      "He blew into a stick, and thunder came out!" | “他往一根棍子里一吹，就打起雷来了！”
      "You see?" said the fox. "You talk big, but you run fast." | 狐狸说：“瞧见了吧？你大话说得响，逃得也快。”
  - id: greedy-wolf-in-cellar
    title: The Wolf in the Cellar
    translation: 狼和狐狸
    level: medium
    source: KHM 73
    scenes: |
      @ forest wolf anger fox
      A wolf made a fox work for him. | 狼逼着狐狸替他干活。
      "Get me food, or I'll eat you!" he always said. | 他总是说：“给我弄吃的，不然就吃了你！”
      @ farm fox pancakes wolf
      The fox brought pancakes, but the wolf went back for more. | 狐狸弄来了煎饼，狼却还要去拿。
      He broke the plate and was chased away. | 他打碎了盘子，被人赶了出来。
      @ night-cottage wolf meat barrel fox
      One night, they crept through a hole into a cellar. | 一天夜里，他们从一个洞钻进了地窖。
      It was full of meat! | 里面全是肉！
      The fox kept running in and out of the hole. | 狐狸不停地从洞口钻进钻出。
      "Why are you doing that?" asked the wolf. | 狼问：“你这是干什么？”
      "Just looking," said the fox. "Don't eat too much." | 狐狸说：“随便看看。你别吃太多。”
      "I'll stop when it's all gone!" | “不吃光我才不停呢！”
      @ night-cottage farmer anger wolf surprise
      Then the farmer came, and the fox slipped out. | 这时农夫来了，狐狸一下就溜了出去。
      But the fat wolf stuck fast in the hole. | 吃胖了的狼却卡在了洞里。
      @ forest fox music
      The fox ran home, free at last. | 狐狸跑回家，终于自由了。
  - id: fox-and-geese
    title: The Fox and the Geese
    translation: 狐狸和鹅群
    level: short
    source: KHM 86
    scenes: |
      @ meadow fox goose goose goose
      A fox finds some fat geese. | 狐狸发现了一群肥鹅。
      "I will eat you all!" he says. | 他说：“我要把你们全吃掉！”
      @ meadow fox goose idea
      "Please let us pray first," says one. | 一只鹅说：“请先让我们祷告吧。”
      "All right," says the fox. "I'll wait." | 狐狸说：“好吧，我等着。”
      @ meadow goose music goose music
      "Ga, ga, ga!" the first goose begins. | 第一只鹅开始了：“嘎，嘎，嘎！”
      Then all the others join in. | 别的鹅也跟着叫起来。
      @ meadow fox zzz goose goose
      When they stop, the story will go on. | 等他们停下来，故事才能接着讲。
      But they have not stopped yet! | 可他们到现在还没停呢！
  - id: wren-and-bear
    title: The Wren and the Bear
    translation: 鹪鹩和熊
    level: medium
    source: KHM 102
    scenes: |
      @ forest bear nest wren
      A bear looked into the nest of the wren king. | 熊往鸟王鹪鹩的窝里看了看。
      "What a poor palace! What ugly children!" he said. | 他说：“多破的王宫！多丑的孩子！”
      The little wrens refused to eat until he said sorry. | 小鹪鹩们说，熊不道歉，他们就不吃饭。
      So everything with wings went to war with the beasts. | 于是，会飞的都去跟野兽们开战了。
      @ night-forest fox bear wolf mosquito
      "Watch my tail," the fox told the beasts. | 狐狸对野兽们说：“看我的尾巴。”
      "Up means go on. Down means run away." | “翘起来就冲，放下来就逃。”
      But a tiny mosquito heard every word. | 可这些话全被一只小蚊子听见了。
      @ meadow bee fox surprise bear
      Next morning, a bee flew under the fox's tail. | 第二天早上，一只蜜蜂飞到狐狸的尾巴底下。
      She stung once, twice, three times! | 她蜇了一下，两下，三下！
      Down went the tail, and all the beasts ran away. | 尾巴垂了下来，野兽们全逃跑了。
      @ forest bear tears nest wren
      The bear had to come and say sorry. | 熊只好上门来道歉。
      Then the little wrens ate a very big dinner. | 小鹪鹩们这才美美地吃了一顿。
  - id: fox-and-old-horse
    title: The Fox and the Old Horse
    translation: 狐狸和马
    level: medium
    source: KHM 132
    scenes: |
      @ farm farmer horse tears
      A farmer's horse was too old to work. | 农夫的马老得干不动活了。
      "Go away," he said, "until you can bring me a lion." | 农夫说：“走吧，除非你能拖回一头狮子。”
      @ forest horse fox idea
      In the forest, the sad horse met a fox. | 伤心的马在森林里遇见了狐狸。
      "Lie down and keep still," said the fox. "I'll help." | 狐狸说：“躺下别动，我来帮你。”
      @ cave fox lion
      Then he ran to the lion's cave. | 说完，他跑到狮子的洞里。
      "There's a dead horse outside. Come and get it!" | “外面有匹死马，快去拖回来吧！”
      @ forest lion fox horse zzz
      "I'll tie it to you," he said. "Then you can pull." | 他说：“我把它拴在你身上，你就好拖了。”
      But he tied the lion's legs with the horse's tail. | 可他却用马尾巴捆住了狮子的腿。
      "Pull, old horse, pull!" he shouted. | 他大喊：“拉呀，老马，快拉！”
      @ farm farmer surprise horse lion
      The horse dragged the roaring lion all the way home. | 老马把吼叫的狮子一路拖回了家。
      The farmer was ashamed, and fed him well ever after. | 农夫很惭愧，从此一直好好地喂养他。
  - id: wren-king-of-birds
    title: The Wren Who Flew Highest
    translation: 篱笆国王
    level: medium
    source: KHM 171
    scenes: |
      @ meadow wren eagle owl hen
      The birds wanted a king. | 鸟儿们想选一个国王。
      "Let it be the one who flies highest," they said. | 他们说：“谁飞得最高，就让谁当。”
      @ sky eagle sun
      Up they all went, but the small birds soon grew tired. | 大家一齐飞上天，小鸟们很快就累了。
      The eagle flew on until he could go no higher. | 老鹰一直飞到再也飞不上去。
      @ sky eagle surprise wren
      Then a tiny wren popped out of his feathers. | 这时，一只小鹪鹩从他的羽毛里钻了出来。
      He flew a little higher and sang, "I am king!" | 他又飞高了一点儿，唱道：“我是国王！”
      @ night-forest owl zzz hole wren
      "Cheat!" cried the birds, so he hid in a mouse hole. | 鸟儿们大叫：“骗子！”他赶紧躲进了老鼠洞。
      The owl watched it, first with one eye, then the other. | 猫头鹰守着洞口，两只眼睛轮流睁着。
      But soon she shut both, and the wren slipped away. | 可不久她把两只都闭上了，鹪鹩就溜走了。
      @ garden wren music bush
      Now the owl only dares to come out at night. | 如今猫头鹰只敢在夜里出来。
      And the wren hides in hedges, singing, "I am king!" | 鹪鹩呢，躲在篱笆里唱：“我是国王！”
  - id: flatfish-mouth
    title: The Flatfish's Crooked Mouth
    translation: 比目鱼
    level: short
    source: KHM 172
    scenes: |
      @ underwater flatfish big-fish little-fish
      The fish want a king. | 鱼儿们想选一个国王。
      "Let's choose the fastest swimmer," they say. | 他们说：“就选游得最快的吧。”
      @ underwater little-fish big-fish flatfish
      They line up, and off they go! | 大家排好队，出发啦！
      The flatfish is far behind. | 比目鱼远远地落在后面。
      "The herring is first!" someone shouts. | 有谁喊道：“鲱鱼第一！”
      @ underwater flatfish anger little-fish
      "The herring? That thin little thing?" | “鲱鱼？那个瘦巴巴的小东西？”
      The jealous flatfish pulls a face. | 比目鱼嫉妒得直撇嘴。
      @ underwater flatfish surprise crab
      And her mouth sticks that way! | 结果嘴巴正不回来了！
      It is still on one side today. | 直到今天，她的嘴还是歪的。
  - id: bittern-and-hoopoe
    title: The Cowherds Who Became Birds
    translation: 变成鸟的放牛人
    level: medium
    source: KHM 173
    scenes: |
      @ meadow shepherd cow farmer
      Long ago, two men looked after cows. | 很久以前，有两个放牛的人。
      @ meadow farmer cow cow flower
      One took his cows to a rich green meadow. | 一个把牛赶到肥美的绿草地上。
      They ate so well that they grew wild. | 牛吃得太好，都变野了。
      At sunset, they jumped about and would not go home. | 太阳落山了，它们还蹦来跳去，不肯回家。
      "Come, cows, come!" he called, but they ran away. | 他喊：“回来，牛儿，回来！”牛却跑远了。
      @ mountain shepherd cow zzz stones
      The other took his cows to a dry, sandy hill. | 另一个把牛赶到干巴巴的沙土山上。
      They grew so thin that they could not stand. | 牛瘦得站都站不起来。
      "Up, up, up!" he called, but they just lay there. | 他喊：“起，起，起！”牛却只是躺着。
      The two men went on calling all night long. | 两个人就这样喊了整整一夜。
      @ pond bittern reeds hoopoe
      At last, both men turned into birds. | 最后，两个人都变成了鸟。
      The bittern still calls, "Come, come!" from the reeds. | 麻鳽至今还在芦苇里叫：“回来，回来！”
      And the hoopoe still cries, "Up, up, up!" | 戴胜也还在叫：“起，起，起！”
  - id: owl-in-barn
    title: The Monster in the Barn
    translation: 猫头鹰
    level: medium
    source: KHM 174
    scenes: |
      @ night-village owl haystack
      One night, a big owl flew into a barn. | 一天夜里，一只大猫头鹰飞进了谷仓。
      When the sun came up, she was afraid to leave. | 太阳出来后，她不敢飞出去了。
      @ farm young-man surprise owl
      In the morning, a servant saw two huge, round eyes. | 早上，仆人看见了两只又大又圆的眼睛。
      "A monster!" he screamed, and ran to his master. | “有怪物！”他尖叫着跑去找主人。
      The master took one look and ran, too. | 主人看了一眼，也吓跑了。
      @ village farmer judge soldier
      Soon the whole town came with forks and spears. | 很快，全城的人都拿着草叉和长矛赶来了。
      "I fear nothing," said the bravest man. | 最勇敢的人说：“我什么都不怕。”
      @ farm soldier surprise ladder owl
      He put on his armour and climbed the ladder. | 他穿上盔甲，爬上梯子。
      "Whoo!" said the owl, and down he fell. | 猫头鹰“咕”地一叫，他就摔了下来。
      @ farm judge fire farmer
      "We must burn the barn to save the town," they decided. | 大家决定：“为了全城，只好烧掉谷仓。”
      So they burned it, with all the corn inside. | 他们真的把谷仓连同粮食一起烧了。
      @ night-forest owl
      The owl flew off to find a quieter bed. | 猫头鹰飞走了，另找安静的地方睡觉去了。
  - id: queen-bee
    title: The Queen Bee
    translation: 蜂王
    level: long
    source: KHM 62
    scenes: |
      @ road prince young-man man
      Three brothers went out into the world together. | 三兄弟一起出门闯世界。
      The older two thought that the youngest was a fool. | 两个哥哥都觉得小弟弟是个傻瓜。
      @ pond prince ant duck bee
      On the way, they wanted to kick over an ants' nest. | 路上，哥哥们想踢翻一个蚂蚁窝。
      Then they wanted to cook some ducks and smoke out some bees. | 后来，他们又想烤鸭子，还想用烟熏蜜蜂。
      Each time, the youngest said, "Leave them in peace!" | 每一次，小弟弟都说：“别去伤害它们！”
      @ palace prince dwarf stones
      At last they came to a castle where everything had turned to stone. | 最后，他们来到一座城堡，里面的一切都变成了石头。
      A little grey man showed them three tasks that could break the spell. | 一个灰衣小矮人告诉他们，做成三件事就能解除魔法。
      The first was to find a thousand pearls in the forest. | 第一件，是在森林里找到一千颗珍珠。
      The older brothers failed, and they became stone, too. | 两个哥哥没做到，也变成了石头。
      @ forest prince ant ant pearl
      The youngest sat down and cried. | 小弟弟坐在地上哭了。
      But five thousand ants came and found every pearl for him. | 这时来了五千只蚂蚁，替他把珍珠一颗不少地找齐了。
      @ pond prince duck key
      The second task was to get a key from the bottom of the lake. | 第二件，是从湖底捞出一把钥匙。
      The ducks dived down and brought it up at once. | 鸭子们潜下水，一下子就捞了上来。
      @ palace-hall prince bee princess zzz
      The third task was the hardest. | 第三件最难。
      Three sleeping princesses looked just the same, and he had to find the youngest. | 三位沉睡的公主长得一模一样，他得认出最小的那位。
      He knew only that she had eaten honey before she slept. | 他只知道，她睡前吃过蜂蜜。
      Then the queen bee flew in and landed on one girl's lips. | 这时蜂王飞了进来，停在一位姑娘的嘴唇上。
      @ palace prince heart princess bee
      "This one!" he said, and the whole castle woke up. | 他说：“就是她！”整座城堡都醒了过来。
      His brothers woke, too, and never called him a fool again. | 哥哥们也醒了，从此再也不叫他傻瓜了。
  - id: grimm-white-snake
    title: The Servant Who Understood Animals
    translation: 白蛇
    level: long
    source: KHM 17
    scenes: |
      @ palace-hall young-man plate white-snake
      Every day, a wise king ate from a secret dish. | 有位聪明的国王，每天都要吃一道神秘的菜。
      One day his servant lifted the lid and saw a white snake. | 一天，仆人揭开盖子，看见了一条白蛇。
      He tasted a little, and suddenly he could understand the animals! | 他尝了一点儿，忽然就能听懂动物的话了！
      Even the sparrows at the window were telling each other the news. | 连窗外的麻雀在聊什么新鲜事，他都听得明明白白。
      @ pond young-man fish reeds
      He set out to see the world, and heard three fish crying in the reeds. | 他出门去见世面，听见三条鱼困在芦苇里哭。
      He put them back in the water. | 他把鱼放回了水里。
      @ road young-man ant crow
      Next he heard an ant say, "Those big feet will crush my people!" | 接着，他听见蚂蚁说：“那双大脚要踩死我的百姓了！”
      So he took another path. | 他便绕道走了。
      Later he gave all his food to three hungry young crows. | 后来，他把吃的全给了三只挨饿的小乌鸦。
      "We will remember you," they all said. | 他们都说：“我们会记住你的。”
      @ beach young-man fish ring
      In a far city, he asked to marry a proud princess. | 在一座遥远的城里，他向一位骄傲的公主求婚。
      "First bring back this ring," said her father, throwing it into the sea. | 她的父亲把戒指扔进大海，说：“先把它找回来。”
      The three fish swam up with the ring in a shell. | 三条鱼托着贝壳游了上来，戒指就在里面。
      @ garden young-man ant sack princess
      Then the princess poured ten sacks of seeds on the grass. | 公主又把十袋小米撒在草地上。
      "Pick them all up before morning," she said. | 她说：“天亮前要全部捡起来。”
      The ants worked all night and filled every sack. | 蚂蚁们忙了一夜，把每个袋子都装满了。
      @ forest young-man flying-crow golden-apple
      "Now I want an apple from the Tree of Life," she said. | 她又说：“我还要一个生命树上的苹果。”
      He had no idea where it grew. | 他根本不知道那棵树长在哪里。
      But the crows flew to the end of the world and brought one back. | 乌鸦们却飞到天边，替他摘来了一个。
      @ palace young-man golden-apple princess heart
      The two shared the apple, and her proud heart filled with love. | 两人分吃了苹果，公主骄傲的心里充满了爱。
  - id: three-feathers
    title: The Three Feathers
    translation: 三片羽毛
    level: long
    source: KHM 63
    scenes: |
      @ palace king prince feather
      An old king did not know which of his three sons should rule. | 老国王不知道该把王位传给三个儿子中的哪一个。
      "Bring me the finest carpet," he said, and he blew three feathers into the air. | “去给我找最好的地毯来。”他说着，把三片羽毛吹上了天。
      "Each of you must follow one." | “你们各跟着一片走。”
      @ garden prince tears feather door
      One flew east and one flew west. | 一片飞向东，一片飞向西。
      The youngest son's feather just fell to the ground, and his brothers laughed. | 小儿子的羽毛却直接落在地上，哥哥们哈哈大笑。
      But beside it he found a little door, with steps going down. | 可他在羽毛旁发现一扇小门，门里有台阶通往地下。
      He went down and down, until he saw a light. | 他一直往下走，终于看见了亮光。
      @ cave prince toad carpet
      At the bottom sat a big, fat toad. | 台阶下面坐着一只又大又胖的蛤蟆。
      She listened kindly and gave him a wonderful carpet. | 她和气地听他说完，送给他一块精美的地毯。
      @ palace-hall king prince carpet ring
      His brothers had not tried at all, and brought only old cloth. | 哥哥们根本没用心，只带回来几块旧布。
      "It isn't fair!" they cried. "Give us another test!" | 他们嚷道：“不公平！再比一次！”
      So the king asked for the finest ring. | 国王就让他们去找最好的戒指。
      Again the toad helped, and again the youngest won. | 蛤蟆又帮了忙，小儿子又赢了。
      @ cave prince toad carrot mouse
      "Last of all, bring home the finest bride," said the king. | 国王说：“最后，去带回一位最好的新娘。”
      The toad gave the boy a hollow carrot, pulled by six mice. | 蛤蟆给了他一根空心胡萝卜，由六只老鼠拉着。
      "Put one of my little toads inside," she said. | 她说：“挑一只小蛤蟆放进去。”
      @ road prince princess carriage
      At once the carrot became a coach, and the toad became a lovely lady. | 胡萝卜立刻变成了马车，小蛤蟆变成了美丽的姑娘。
      @ palace-hall prince crown princess king
      "She must jump through a hoop!" shouted the brothers. | 哥哥们喊：“还得比跳圈！”
      She jumped as lightly as a deer, and there was nothing more to say. | 她像小鹿一样轻轻跳了过去，这下谁也没话说了。
      The youngest son got the crown and ruled wisely. | 小儿子得到了王冠，成了一位贤明的国王。
  - id: millers-boy-and-cat
    title: The Miller's Boy and the Cat
    translation: 磨坊学徒和小花猫
    level: long
    source: KHM 106
    scenes: |
      @ farm old-man young-man man
      An old miller had three helpers and no children. | 老磨坊主没有孩子，只有三个学徒。
      "Whoever brings me the best horse shall have my mill," he said. | 他说：“谁带回最好的马，磨坊就归谁。”
      The older two did not want little Hans with them. | 两个大的不愿意带着小汉斯。
      They crept away while he was asleep. | 他们趁他睡着，偷偷溜走了。
      @ forest young-man cat
      Hans woke up alone and met a little cat. | 汉斯醒来，孤零零的，遇见了一只小花猫。
      "Work for me for seven years," she said, "and I will give you a horse." | 小猫说：“给我干七年活，我就送你一匹马。”
      @ palace-hall young-man white-cat cat violin
      She took him to a castle full of cats. | 她把他带进一座住满了猫的城堡。
      At dinner, one played the violin and another blew the trumpet. | 吃饭时，一只猫拉小提琴，另一只吹喇叭。
      @ meadow young-man silver-axe cat house
      Every day, Hans cut wood with a silver axe. | 汉斯每天用银斧头劈柴。
      He made the hay, and he built the cat a little house. | 他割草晒草，还给小猫盖了一座小房子。
      The seven years went by like seven months. | 七年过得就像七个月一样快。
      "Go home," said the cat. "I will bring your horse in three days." | 小猫说：“回家吧，三天后我把马送去。”
      @ farm young-man tears goose man
      The others were back already, with one blind horse and one lame one. | 另外两个早就回来了，一个带着瞎马，一个带着瘸马。
      They laughed at his old clothes and made him sleep with the geese. | 他们笑话他的破衣服，让他去跟鹅一起睡。
      @ farm princess carriage white-horse old-man
      On the third morning, a shining coach stopped at the mill. | 第三天早上，一辆闪亮的马车停在磨坊前。
      Out stepped a princess, who had once been the little cat! | 车上走下一位公主，她就是那只小花猫！
      Behind her came the finest horse the miller had ever seen. | 她身后跟着一匹马，磨坊主从没见过这么好的马。
      @ palace young-man heart princess
      "Keep the horse and the mill," she said. "Hans is coming with me." | 她说：“马和磨坊你都留着吧，汉斯跟我走。”
      And the little house that he had built was now a palace. | 他盖的那座小房子，已经变成了一座宫殿。
  - id: three-languages
    title: The Three Languages
    translation: 三种语言
    level: medium
    source: KHM 33
    scenes: |
      @ palace merchant anger young-man
      A rich man sent his son away to study. | 一个富人送儿子出去求学。
      After three years, he asked, "What have you learned?" | 三年后，他问：“你学会了什么？”
      "The languages of dogs, birds and frogs," said the boy. | 儿子说：“狗的话、鸟的话和青蛙的话。”
      "Useless!" shouted his father, and he sent him away. | 父亲大吼：“没用的东西！”把他赶了出去。
      @ night-village young-man dog white-dog tower
      The boy came to a tower full of wild dogs. | 少年来到一座满是野狗的塔前。
      Everyone feared them, but he went in and listened. | 人人都怕它们，他却走进去听它们说话。
      "They must bark until someone digs up their treasure," he explained. | 他解释说：“财宝不挖出来，它们就得一直叫。”
      @ village young-man chest dog heart
      He dug it up, and the town had peace. | 他挖出了财宝，镇上从此安宁了。
      @ pond young-man frog frog
      Later, some frogs told him, "Great things await you in Rome." | 后来，青蛙告诉他：“罗马有大事等着你。”
      @ palace-hall young-man dove dove
      There, people were waiting for a sign to choose their leader. | 那里的人正等着一个征兆，好选出首领。
      Two white doves landed on his shoulders, so they chose him. | 两只白鸽落在他的肩上，大家就选了他。
      Whenever he needed words, the doves whispered them. | 每当他不知该说什么，鸽子就悄悄告诉他。
  - id: sea-hare
    title: The Twelve Windows
    translation: 十二扇窗户
    level: long
    source: KHM 191
    scenes: |
      @ palace princess tower young-man
      A proud princess had a tower with twelve magic windows. | 一位骄傲的公主有座高塔，塔上有十二扇魔窗。
      From them she could see everything, above the ground and below it. | 天上地下的东西，她从窗口都看得见。
      "I will only marry a man who can hide from me," she said. | 她说：“谁能藏得让我找不到，我才嫁给谁。”
      Many had failed, but one young man asked for three tries. | 许多人都失败了，有个年轻人却请求试三次。
      @ forest young-man crow fish fox
      The day before, he went hunting and let a crow and a fish go free. | 比试前一天，他去打猎，放过了一只乌鸦和一条鱼。
      He also pulled a thorn from a fox's foot. | 他还替一只狐狸拔掉了脚上的刺。
      All three promised to help him. | 他们三个都答应帮他。
      @ forest crow nest egg
      On the first day, the crow hid him inside an egg and sat on it. | 第一天，乌鸦把他藏进蛋里，自己坐在上面。
      The princess saw him from the eleventh window. | 公主从第十一扇窗户看见了他。
      @ underwater big-fish coral
      On the second day, the fish swallowed him and swam to the bottom of the lake. | 第二天，鱼把他吞进肚里，游到了湖底。
      She saw him from the twelfth. | 公主从第十二扇窗户看见了他。
      @ market fox rabbit princess heart
      On the third day, the fox turned him into a sweet little animal. | 第三天，狐狸把他变成了一只可爱的小动物。
      The fox took it to market, and the princess bought it. | 狐狸把它带到集市上，公主把它买了下来。
      "When she goes to the window, creep under her hair," whispered the fox. | 狐狸小声说：“等她走到窗前，你就钻到她的头发底下。”
      @ palace-hall princess anger rabbit
      She looked through all twelve windows and saw nothing. | 她把十二扇窗户看了个遍，什么也没看见。
      She shut them so hard that the glass broke! | 她气得使劲一关，玻璃全碎了！
      @ palace young-man princess heart
      The little animal ran back to the fox and became a man again. | 小动物跑回狐狸那儿，又变回了人。
      So they were married, and he never told her where he had been. | 他们结了婚，可他始终没告诉她自己藏在哪儿。
  - id: hut-in-forest
    title: The Hut in the Forest
    translation: 林中小屋
    level: long
    source: KHM 169
    scenes: |
      @ forest woodcutter girl basket
      A woodcutter asked his eldest daughter to bring his lunch to the forest. | 樵夫让大女儿把午饭送到森林里来。
      He dropped seeds to show the way, but the birds ate them. | 他撒下谷粒指路，可全被鸟儿吃了。
      @ night-cottage old-man hen rooster cow
      Lost in the dark, she found a little hut. | 天黑了，迷路的她找到一间小屋。
      An old man lived there with a hen, a rooster and a cow. | 屋里住着一位老人，还有一只母鸡、一只公鸡和一头奶牛。
      "You may stay if you cook our supper," he said. | 老人说：“给我们做顿晚饭，你就可以住下。”
      @ night-cottage girl stew cow tears
      She cooked for him and for herself, but she forgot the animals. | 她给老人和自己做了饭，却忘了动物们。
      That night her bed dropped down into the cellar! | 那天夜里，她的床一下子掉进了地窖！
      The next day, the same thing happened to the second daughter. | 第二天，二女儿也是这样。
      @ night-cottage maid hen rooster cow
      On the third day, the youngest came to the hut. | 第三天，小女儿来到了小屋。
      She made the soup, but she did not sit down. | 她做好了汤，却没有坐下。
      "How can I eat while these poor animals are hungry?" she said. | 她说：“这些可怜的动物还饿着，我怎么吃得下呢？”
      She brought corn for the birds, and hay and water for the cow. | 她给鸡端来谷子，给牛送来干草和清水。
      Only then did she eat what was left. | 这之后，她才吃了剩下的饭。
      @ night-forest stick-house lightning
      At midnight, the whole hut began to crack and shake. | 半夜里，整间小屋嘎嘎作响，摇晃起来。
      @ palace-hall maid surprise prince
      When she woke, she was in a palace, and a young prince stood there. | 她醒来时，已经在一座宫殿里，面前站着一位年轻的王子。
      "I was the old man, and the animals were my servants," he said. | 他说：“我就是那位老人，动物们是我的仆人。”
      "Only someone kind to both people and animals could set us free." | “只有对人和动物都好心的人，才能解救我们。”
      @ palace maid prince woodcutter
      Her parents came to the wedding. | 她的父母赶来参加了婚礼。
      Her sisters were sent to a farm, to learn to feed the animals first. | 两个姐姐被送去农场，学着先把动物喂饱。
  - id: seven-ravens
    title: The Seven Ravens
    translation: 七只乌鸦
    level: long
    source: KHM 25
    scenes: |
      @ village man boy pitcher well
      A man had seven sons and one tiny, weak baby girl. | 有个人有七个儿子，还有一个又小又弱的女儿。
      He sent the boys to get water for her, but their jug fell into the well. | 他让儿子们去给妹妹打水，水罐却掉进了井里。
      They did not dare to go home. | 他们不敢回家。
      @ village man surprise flying-crow flying-crow
      "I wish they were all ravens!" cried their angry father. | 父亲气得大叫：“让他们都变成乌鸦才好！”
      At once, seven black birds flew over the house and away. | 话音刚落，七只黑鸟就从屋顶上飞走了。
      He could not take his words back. | 说出的话，再也收不回来了。
      @ road girl ring bread
      The girl grew up, and one day she heard about her brothers. | 女孩长大了，有一天她听说了哥哥们的事。
      She took some bread and her parents' ring, and went to find them. | 她带上面包和父母的戒指，出门去找他们。
      @ night-sky girl star moon
      She walked to the end of the world. | 她一直走到了世界的尽头。
      The sun was too hot and the moon was too cold, but the stars were kind. | 太阳太烫，月亮太冷，只有星星很和善。
      "Your brothers are in the Glass Mountain," said the morning star. | 启明星说：“你的哥哥们在玻璃山里。”
      It gave her a little bone for a key. | 它送给她一根小骨头当钥匙。
      @ mountain girl door dwarf
      She lost the bone on the way, so she pushed her own finger into the lock. | 路上她把骨头弄丢了，就把自己的手指插进了锁孔。
      It hurt, but the door opened. | 手指很疼，可是门开了。
      "The ravens will be home soon," said a dwarf. | 一个小矮人说：“乌鸦们就快回来了。”
      @ cave crow crow bowl ring
      She drank a little from seven cups and dropped the ring into the last. | 她从七个杯子里各喝了一口，把戒指放进最后一个杯子。
      "This is our parents' ring!" cried the seventh raven. "If only our sister were here!" | 第七只乌鸦叫道：“这是爸爸妈妈的戒指！要是妹妹在这儿就好了！”
      @ mountain girl heart boy young-man
      She stepped out from behind the door, and they all became boys again. | 她从门后走出来，哥哥们全都变回了人。
      Together, the eight of them went home. | 兄妹八人一起回家去了。
